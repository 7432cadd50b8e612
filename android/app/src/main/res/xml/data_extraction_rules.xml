<!-- Android 12 and later. The cloud gets the records, and only when they are end-to-end encrypted.
     Scans would soon outgrow its 25 MB, so only a transfer to a new phone carries them. -->
<data-extraction-rules>
    <cloud-backup disableIfNoEncryptionCapabilities="true">
        <include domain="database" path="RKStorage" />
        <include domain="database" path="RKStorage-wal" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="RKStorage" />
        <include domain="database" path="RKStorage-wal" />
        <include domain="file" path="scans" />
    </device-transfer>
</data-extraction-rules>
