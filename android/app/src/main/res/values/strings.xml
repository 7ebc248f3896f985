<resources>
  <string name="app_name">Memoniwa</string>
</resources>
