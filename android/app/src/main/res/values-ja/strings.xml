<resources>
  <string name="app_name">メモにわ</string>
</resources>
