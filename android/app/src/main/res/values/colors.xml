<resources>
  <color name="app_background">#F5F5F5</color>
  <color name="app_primary">#1976D2</color>
</resources>
