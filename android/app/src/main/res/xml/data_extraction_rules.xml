<?xml version="1.0" encoding="utf-8"?>
<!--
  Only AsyncStorage (notes, favourites, settings) is backed up. Downloads and the guide's
  databases can be fetched again, and exceeding the 25 MB quota would stop the whole backup.
-->
<data-extraction-rules>
    <cloud-backup>
        <include domain="database" path="RKStorage" />
        <include domain="database" path="RKStorage-journal" />
        <include domain="database" path="RKStorage-wal" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="RKStorage" />
        <include domain="database" path="RKStorage-journal" />
        <include domain="database" path="RKStorage-wal" />
    </device-transfer>
</data-extraction-rules>
