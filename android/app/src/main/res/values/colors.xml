<!-- From LIGHT_COLORS in src/theme/colors.js. -->
<resources>
  <color name="background">#FFFFFF</color>
  <color name="card">#FFFFFF</color>
  <color name="field">#F2EFE8</color>
  <color name="text">#2B2018</color>
  <color name="accentText">#9E4D00</color>
  <color name="accentSoft">#FFE2B8</color>
</resources>
