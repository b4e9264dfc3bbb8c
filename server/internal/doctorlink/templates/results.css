.column {
  max-width: 960px;
}
.person {
  font-size: 1.5rem;
  line-height: 1.25;
}
h3 {
  font-size: 1rem;
}
.facts,
.images {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 12px;
  margin: 0;
}
.facts dd {
  margin: 0;
  font-weight: 600;
}
.facts a {
  font-weight: 400;
}
.study-header {
  display: grid;
  align-items: center;
  gap: 12px;
}
.study-header .button {
  min-height: 44px;
  padding-block: 8px;
}
table {
  width: 100%;
  border-collapse: collapse;
  table-layout: fixed;
  font-variant-numeric: tabular-nums;
}
th,
td {
  padding: 10px 8px 10px 0;
  border-bottom: 1px solid var(--border);
  font-weight: 400;
  text-align: left;
  vertical-align: baseline;
}
thead th {
  color: var(--text-secondary);
  font-size: 0.875rem;
}
thead th:last-child {
  width: 26%;
  padding-right: 0;
}
tbody tr:last-child > * {
  border-bottom: 0;
}
.result {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 2px 8px;
}
.result > span {
  max-width: 100%;
}
.report {
  max-width: 75ch;
  white-space: pre-line;
}
figure {
  margin: 0;
}
img {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  object-fit: contain;
  margin-bottom: 4px;
  border-radius: 12px;
  background: #000000;
}
/* Three columns would break words, so each name takes a line of its own. */
@media (max-width: 479px) {
  table,
  thead,
  tbody {
    display: block;
  }
  tr {
    display: grid;
    grid-template-columns: minmax(0, 1fr) fit-content(40%);
    align-items: baseline;
    gap: 2px 8px;
    padding: 10px 0;
    border-bottom: 1px solid var(--border);
  }
  tbody tr:last-child {
    border-bottom: 0;
  }
  th,
  td {
    padding: 0;
    border-bottom: 0;
  }
  tr > :first-child {
    grid-column: 1 / -1;
  }
  thead th:first-child {
    display: none;
  }
  thead th:last-child {
    width: auto;
  }
}
@media (min-width: 720px) {
  .card {
    padding: 24px;
  }
  .facts,
  .images {
    grid-template-columns: repeat(4, minmax(0, 1fr));
  }
  .study-header {
    grid-template-columns: minmax(0, 1fr) auto;
  }
  .result > span:first-child {
    min-width: 45%;
  }
}
@media print {
  tr,
  figure {
    break-inside: avoid;
  }
}
