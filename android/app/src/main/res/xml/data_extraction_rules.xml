<?xml version="1.0" encoding="utf-8"?>
<!-- From Android 12. Earlier versions follow allowBackup="false" and copy nothing. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </cloud-backup>
    <device-transfer>
        <!-- Holds ridgebook.db and the settings. -->
        <include domain="database" path="." />
    </device-transfer>
</data-extraction-rules>
