.panel {
  flex: 0 1 760px;
}

h1 {
  margin: 4px 0 2px;
  font-size: 24px;
  letter-spacing: -0.4px;
  line-height: 30px;
}

.hint {
  margin: 0;
  color: #666;
}

.cards {
  margin-top: 14px;
  columns: 340px;
  column-gap: 12px;
}

.card {
  display: grid;
  gap: 7px;
  grid-template-columns: minmax(0, 1fr);
  margin-bottom: 12px;
  padding: 14px 16px;
  border-radius: 16px;
  background: #fff;
  box-shadow: 0 2px 6px rgb(0 0 0 / 6%);
  break-inside: avoid;
}

.card h2 {
  display: flex;
  gap: 8px;
  align-items: center;
  margin: 0 0 2px;
  font-size: 15px;
}

.row,
.fact {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
  margin: 0;
}

.fact span {
  flex: 1;
  color: #666;
  overflow-wrap: anywhere;
  text-align: right;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-top: 2px;
}

button {
  padding: 6px 11px;
  border: 0;
  border-radius: 999px;
  background: #fff0e8;
  color: #c2410c;
  font: inherit;
  font-size: 12px;
  font-weight: 600;
  cursor: pointer;
}

button:hover {
  filter: brightness(0.97);
}

button:active {
  filter: brightness(0.9);
}

.copy {
  display: flex;
  gap: 8px;
  align-items: center;
  background: #f3f3f3;
  color: #222;
  font-weight: 500;
}

input {
  min-width: 0;
  font: inherit;
  accent-color: #c2410c;
}

input[type='number'],
input[type='datetime-local'] {
  padding: 5px 10px;
  border: 1px solid #8c8c8c;
  border-radius: 10px;
}

input[type='number'] {
  flex: 1;
}

.slider {
  display: grid;
  grid-template-columns: 60px 1fr 36px;
}

.slider output {
  color: #666;
  text-align: right;
}

.segments {
  display: flex;
  padding: 2px;
  border-radius: 999px;
  background: #f1f1f1;
}

.segments label {
  position: relative;
  padding: 4px 11px;
  border-radius: 999px;
  color: #555;
  font-size: 12px;
  font-weight: 500;
}

.segments input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  border-radius: inherit;
  appearance: none;
  cursor: pointer;
}

.segments label:has(:checked) {
  background: #222;
  color: #fff;
}

.list {
  display: flex;
  flex-direction: column;
  gap: 8px;
  max-height: 260px;
  overflow-y: auto;
}

.list:empty:not(.lock-screen *) {
  display: none;
}

.notification,
details {
  padding: 10px 14px;
  border-radius: 14px;
  background: #f6f6f6;
  color: #222;
  font-size: 13px;
  font-weight: 400;
  overflow-wrap: anywhere;
  text-align: left;
}

.notification strong,
summary {
  display: grid;
  cursor: pointer;
}

pre {
  margin: 8px 0 0;
  font: inherit;
  white-space: pre-wrap;
}
