body {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 48px;
  min-height: 100vh;
  margin: 0;
  background: #d9d9e3;
  color: #17163a;
  font:
    14px/1.4 Inter-Regular,
    sans-serif;
}

iframe {
  width: 390px;
  height: min(844px, 100vh - 32px);
  border: 0;
  border-radius: 44px;
  background: #f3f3f7;
  box-shadow: 0 16px 48px #0b0a5c29;
}

body:has([name='smallPhone']:checked) iframe {
  width: 320px;
  height: 640px;
}

@media (width < 500px) {
  iframe {
    width: 100vw;
    height: 100dvh;
    border-radius: 0;
  }
}

form {
  width: 330px;
}

h1 {
  margin: 0;
  font: 20px Inter-Bold;
}

p {
  margin: 4px 0 12px;
}

fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin: 0 0 10px;
  padding: 12px 16px;
  border: 0;
  border-radius: 16px;
  background: #fff;
}

legend {
  float: left;
  width: 100%;
  padding: 0;
  font-family: Inter-SemiBold;
}

label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  width: 100%;
}

a,
button,
select,
input[type='number'] {
  box-sizing: border-box;
  padding: 6px 12px;
  border: 0;
  border-radius: 10px;
  background: #ececf3;
  color: inherit;
  font: inherit;
  text-decoration: none;
}

select,
input[type='number'] {
  width: 135px;
}

a:hover,
button:hover {
  background: #c7ff70;
  cursor: pointer;
}
