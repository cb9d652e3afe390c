<?xml version="1.0" encoding="utf-8"?>
<!--
  From API 31. Android backs up only the included paths: AsyncStorage's database and imported lyrics.
  That excludes the downloads directory and the secure store's shared preferences.
-->
<data-extraction-rules>
  <cloud-backup>
    <include domain="database" path="." />
    <include domain="file" path="lyrics" />
  </cloud-backup>
  <device-transfer>
    <include domain="database" path="." />
    <include domain="file" path="lyrics" />
  </device-transfer>
</data-extraction-rules>
