<!--
    Android 12 and later. AsyncStorage keeps its database and the write-ahead log, which has the latest edits, in
    databases/async-storage/databases/pegboard/. The release lint rejects a database path that contains a slash.
-->
<data-extraction-rules>
    <cloud-backup disableIfNoEncryptionCapabilities="true">
        <include domain="database" path="async-storage" />
        <include domain="file" path="widget-snapshot.json" />
        <include domain="sharedpref" path="widget_layouts.xml" />
    </cloud-backup>

    <device-transfer>
        <include domain="database" path="async-storage" />
        <include domain="file" path="widget-snapshot.json" />
        <include domain="sharedpref" path="widget_layouts.xml" />
    </device-transfer>
</data-extraction-rules>
