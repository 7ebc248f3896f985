<!-- From DARK_COLORS in src/theme/colors.js. -->
<resources>
  <color name="background">#1D2530</color>
  <color name="card">#2A3442</color>
  <color name="field">#344051</color>
  <color name="text">#F6F1E4</color>
  <color name="accentText">#FFB055</color>
  <color name="accentSoft">#553D22</color>
</resources>
