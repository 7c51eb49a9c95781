<resources>
  <color name="app_background">#121212</color>
  <color name="app_primary">#64B5F6</color>
</resources>
