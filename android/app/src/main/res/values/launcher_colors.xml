<resources>
  <color name="launcher_background">#1976d2</color>
</resources>
