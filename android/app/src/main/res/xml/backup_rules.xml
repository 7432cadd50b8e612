<!-- What data_extraction_rules.xml says, for Android 11. -->
<full-backup-content>
    <include domain="database" path="RKStorage" requireFlags="deviceToDeviceTransfer" />
    <include domain="database" path="RKStorage-wal" requireFlags="deviceToDeviceTransfer" />
    <include domain="file" path="scans" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
