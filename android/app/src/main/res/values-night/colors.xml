<resources>
  <color name="screen_background">#0B0F0D</color>
  <color name="accent">#3BD877</color>
</resources>
