<resources>
  <color name="screen_background">#F3F3EF</color>
  <color name="accent">#0D7A42</color>
  <color name="icon_background">#3BD877</color>
  <color name="icon_foreground">#062A19</color>
</resources>
