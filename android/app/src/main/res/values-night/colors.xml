<resources>
  <color name="primary">#FF9A73</color>
  <color name="window_background">#121212</color>
</resources>
