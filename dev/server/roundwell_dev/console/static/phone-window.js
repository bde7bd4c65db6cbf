const WIDTH = 400;
const HEIGHT = 860;

let checkPhone;

/** Opens the app at the right edge of the screen. Each window has its own storage. */
export function openPhone() {
  const features = `popup,width=${WIDTH},height=${HEIGHT},left=${screen.availWidth - WIDTH}`;
  return window.open('/dev/app', '_blank', features);
}

/** The previous check's phone is signed in to another organisation, so it is closed. */
export function replaceCheckPhone() {
  checkPhone?.close();
  checkPhone = openPhone();
}
