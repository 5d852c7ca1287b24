* {
  box-sizing: border-box;
}
body {
  min-height: 100vh;
  margin: 0;
  padding: 24px 20px;
  background:
    radial-gradient(circle at 6% 14%, #ffffff1a 96px, transparent 97px),
    radial-gradient(circle at 96% 72px, #ffffff1a 44px, transparent 45px),
    linear-gradient(#00b4d8, #0077b6 120px, #023e8a);
  color: #1f2937;
  font:
    16px/1.45 system-ui,
    Roboto,
    sans-serif;
}
header {
  text-align: center;
}
header svg {
  width: 76px;
  fill: #fff;
  stroke-linecap: round;
}
header .verge {
  stroke: #023e8a;
  stroke-width: 7;
}
header .lane {
  stroke: #00b4d8;
  stroke-width: 6;
}
header p {
  margin: 4px 0 20px;
  color: #fff;
  font-size: 32px;
  font-weight: 800;
}
main {
  max-width: 420px;
  margin: auto;
  padding: 24px 20px 12px;
  border-radius: 24px;
  background: #fff;
}
h1 {
  margin: 0 0 8px;
  font-size: 20px;
}
main p {
  margin: 8px 0;
  color: #374151;
}
main .problem {
  padding: 12px;
  border-radius: 12px;
  background: #fef2f2;
  color: #b91c1c;
}
label {
  display: block;
  margin: 14px 0 6px;
  color: #374151;
  font-weight: 600;
}
input,
button {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border-radius: 16px;
  font: inherit;
}
input {
  border: 1px solid #878e9b;
  background: #f9fafb;
  color: inherit;
}
input[aria-invalid='true'] {
  border-color: #b91c1c;
}
:focus-visible {
  outline: 2px solid #0077b6;
  outline-offset: 1px;
}
small {
  display: block;
  margin-top: 4px;
  color: #6b7280;
  font-size: 14px;
}
small.error {
  color: #b91c1c;
}
button {
  margin: 20px 0 8px;
  border: 0;
  background: #0077b6;
  color: #fff;
  font-weight: 700;
  cursor: pointer;
}
button[data-dangerous='true'] {
  background: #b91c1c;
}
button:active,
a:active {
  opacity: 0.7;
}
nav a {
  display: block;
  padding: 11px 0;
  color: #0077b6;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}
nav a[data-prominent='true'] {
  margin: 4px 0 10px;
  padding: 14px 16px;
  border-radius: 16px;
  background: #caf0f8;
  color: #023e8a;
  font-weight: 700;
}
p + nav {
  margin-top: 16px;
}
