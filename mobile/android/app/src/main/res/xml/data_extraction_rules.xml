<?xml version="1.0" encoding="utf-8"?>
<!-- From Android 12, allowBackup does not stop a transfer to a new phone, which lacks the session's key. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
