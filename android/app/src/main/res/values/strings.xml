<resources>
  <string name="app_name" translatable="false">Otodana</string>
</resources>
