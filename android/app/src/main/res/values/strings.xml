<resources>
  <string name="app_name">Dotory</string>
</resources>
