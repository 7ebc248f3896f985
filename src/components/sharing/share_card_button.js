export function ShareCardButton() {
  return null;
}
