<!-- Android 9 to 11. An element requires all of its flags, so each path is listed once per condition. -->
<full-backup-content>
    <include domain="database" path="async-storage" requireFlags="clientSideEncryption" />
    <include domain="file" path="widget-snapshot.json" requireFlags="clientSideEncryption" />
    <include domain="sharedpref" path="widget_layouts.xml" requireFlags="clientSideEncryption" />

    <include domain="database" path="async-storage" requireFlags="deviceToDeviceTransfer" />
    <include domain="file" path="widget-snapshot.json" requireFlags="deviceToDeviceTransfer" />
    <include domain="sharedpref" path="widget_layouts.xml" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
