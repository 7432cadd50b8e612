<!-- What data_extraction_rules.xml says, for Android 11. A rule needs all of its flags, so the
     cloud and a transfer each have their own. -->
<full-backup-content>
    <include domain="database" path="RKStorage" requireFlags="clientSideEncryption" />
    <include domain="database" path="RKStorage-wal" requireFlags="clientSideEncryption" />

    <include domain="database" path="RKStorage" requireFlags="deviceToDeviceTransfer" />
    <include domain="database" path="RKStorage-wal" requireFlags="deviceToDeviceTransfer" />
    <include domain="file" path="scans" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
