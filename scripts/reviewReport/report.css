@page {
  size: A4 landscape;
  margin: 12mm;
}
body {
  max-width: 273mm;
  margin: 0 auto;
  color: #23283f;
  font:
    10pt/1.4 system-ui,
    sans-serif;
}
h1,
h2 {
  color: #2e6b53;
}
h2 {
  margin-top: 2em;
  border-bottom: 2px solid #2e6b53;
}
h2,
h3 {
  break-after: avoid;
}
h2::after,
h3::after {
  content: '☐ checked';
  float: right;
  color: #5b6075;
  font-size: 9pt;
  font-weight: normal;
}
table {
  width: 100%;
  border-collapse: collapse;
}
tr,
li,
article:has(.numbers, .example) {
  break-inside: avoid;
}
th,
td {
  padding: 3px 6px;
  border: 1px solid #c8cfc7;
  text-align: left;
  vertical-align: top;
}
th,
.numbers td:first-child {
  background: #e1efe7;
  font-weight: 600;
}
.numbers {
  font-size: 8pt;
  line-height: 1.2;
  font-variant-numeric: tabular-nums;
}
.numbers th,
.numbers td {
  padding: 1px 3px;
  text-align: right;
}
.questions td:last-child {
  width: 35%;
}
.links td:last-child {
  width: 35%;
  font-size: 8pt;
  word-break: break-all;
}
.sign-off td {
  height: 2.4em;
  vertical-align: middle;
}
.sign-off td:first-child {
  width: 25%;
}
ul {
  columns: 3;
  column-gap: 3em;
  font-size: 9pt;
}
