<resources>
  <color name="primary">#C2410C</color>
  <color name="window_background">#F6F6F6</color>
  <color name="bootsplash_background">#ff7f50</color>
</resources>
