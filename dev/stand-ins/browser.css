/* react-native-web ignores a Switch's thumbColor while it is on, unlike iOS and Android. */
div:has(+ input[role='switch']:checked) {
  background-color: #fff !important;
}
