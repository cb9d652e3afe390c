<?xml version="1.0" encoding="utf-8"?>
<!-- Up to API 30. Keep equal to data_extraction_rules.xml. -->
<full-backup-content>
  <include domain="database" path="." />
  <include domain="file" path="lyrics" />
</full-backup-content>
