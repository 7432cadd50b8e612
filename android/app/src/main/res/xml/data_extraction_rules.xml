<!-- Android 12 and later. Nothing goes to the cloud: scans soon outgrow its 25 MB.
     A transfer to a new phone carries records and scans together, and nothing else. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
        <exclude domain="device_root" path="." />
        <exclude domain="device_file" path="." />
        <exclude domain="device_database" path="." />
        <exclude domain="device_sharedpref" path="." />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="RKStorage" />
        <include domain="database" path="RKStorage-wal" />
        <include domain="file" path="scans" />
    </device-transfer>
</data-extraction-rules>
