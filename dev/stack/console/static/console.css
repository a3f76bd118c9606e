body {
  max-width: 1200px;
  margin: 0 auto;
  padding: 0 16px 32px;
  background: #fffbf7;
  color: #211f1c;
  font:
    15px/1.5 system-ui,
    sans-serif;
}
header {
  position: sticky;
  top: 0;
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 16px;
  background: inherit;
}
h1 {
  color: #bc4008;
}
h1 span,
h3,
small,
[data-empty]:empty::before {
  color: #66615b;
  font-weight: 400;
}
h2 {
  margin: 0 0 8px;
}
h3 {
  margin: 20px 0 4px;
  font-size: 13px;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(420px, 100%), 1fr));
  gap: 16px;
}
section {
  padding: 20px;
  border: 1px solid #e7e2dc;
  border-radius: 16px;
  background: white;
}
button {
  padding: 8px 14px;
  border: 0;
  border-radius: 18px;
  background: #fff1eb;
  color: #bc4008;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}
code {
  font-size: 16px;
  user-select: all;
}
small {
  unicode-bidi: plaintext;
}
[data-empty]:empty::before {
  content: attr(data-empty);
}
.buttons,
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.row {
  justify-content: space-between;
  padding: 8px 0;
  border-bottom: 1px solid #f1ede8;
}
.row .buttons {
  flex-basis: 100%;
}
.failed {
  color: #b91c1c;
}
