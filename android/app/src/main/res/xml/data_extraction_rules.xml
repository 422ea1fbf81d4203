<?xml version="1.0" encoding="utf-8"?>
<!-- allowBackup turns off only the cloud backup. A transfer to a new phone keeps the library and the recordings. -->
<data-extraction-rules>
    <device-transfer>
        <!-- The session token, whose key stays in this phone's Keystore. -->
        <exclude domain="file" path="datastore" />
    </device-transfer>
</data-extraction-rules>
