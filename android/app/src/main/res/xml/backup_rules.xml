<!-- Android 8 has no end-to-end encrypted backup, and its rules cannot tell a backup from a transfer. -->
<full-backup-content>
    <exclude domain="database" path="." />
    <exclude domain="external" path="." />
    <exclude domain="file" path="." />
    <exclude domain="root" path="." />
    <exclude domain="sharedpref" path="." />
</full-backup-content>
