/* The background is transparent, so the app's theme shows between the pages. */
body {
  box-sizing: border-box;
  margin: 0;
  padding: 12px;
}

section {
  position: relative;
  overflow: hidden;
  border-radius: 6px;
  background: white;
  box-shadow: 0 1px 4px rgb(0 0 0 / 20%);
}

section + section {
  margin-top: 12px;
}

canvas,
img {
  position: absolute;
  top: 0;
  left: 0;
  width: 100%;
  height: 100%;
  object-fit: contain;
}
