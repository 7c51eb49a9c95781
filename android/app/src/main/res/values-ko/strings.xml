<resources>
  <string name="app_name">도토리</string>
</resources>
