.desktop {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 32px;
  min-height: 100%;
  background: #dcdde2;
}

#phone {
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 10px solid #050506;
  border-radius: 22px;
  background: #274dd3;
  box-shadow: 0 20px 50px rgb(0 0 0 / 25%);
}

#phone.landscape {
  width: 844px;
  height: 390px;
}

#panel {
  display: grid;
  gap: 10px;
  width: 300px;
  color: #1a1a1a;
  font: 15px 'Barlow-Medium';
  accent-color: #274dd3;
}

#panel section {
  display: grid;
  gap: 8px;
  padding: 12px 14px;
  border-radius: 16px;
  background: #fff;
}

#panel h2 {
  display: flex;
  justify-content: space-between;
  margin: 0;
  color: #66666d;
  font: 12px 'Barlow-Bold';
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}

#panel .row {
  display: flex;
  gap: 6px;
}

#panel .row > * {
  flex: 1;
  min-width: 0;
}

#panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

#panel :is(button, select, input[type='time']) {
  padding: 7px 8px;
  border: 0;
  border-radius: 99px;
  background: #e9e9ec;
  color: inherit;
  font: 14px 'Barlow-Bold';
  cursor: pointer;
}

#panel :is(button.primary, button[aria-pressed='true']) {
  background: #274dd3;
  color: #fff;
}
