body {
  margin: 0;
  background: #f1efec;
  color: #222;
  font:
    13px/18px -apple-system,
    Inter,
    Roboto,
    'Segoe UI',
    sans-serif;
  -webkit-font-smoothing: antialiased;
}

main {
  display: flex;
  gap: 44px;
  align-items: start;
  justify-content: center;
  padding: 20px 32px;
}

.phone {
  position: sticky;
  top: 20px;
  flex: none;
  height: clamp(568px, 100vh - 60px, 844px);
  overflow: hidden;
  border: 10px solid #1b1b1d;
  border-radius: 54px;
  background: #1b1b1d;
  box-shadow:
    0 0 0 1.5px #57575c,
    0 24px 48px rgb(60 30 10 / 22%);
}

.phone[data-os='android'] {
  border-radius: 38px;
}

.phone::after {
  position: absolute;
  top: 10px;
  left: 50%;
  width: 96px;
  height: 27px;
  border-radius: 14px;
  background: #000;
  content: '';
  translate: -50%;
}

.phone[data-os='android']::after {
  top: 8px;
  width: 16px;
  height: 16px;
}

.phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

.splash,
.lock-screen {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  margin: 0;
}

.splash {
  align-items: center;
  justify-content: center;
  background: #ff7f50;
  font-size: 16px;
  font-weight: 600;
}

.lock-screen {
  padding: 76px 12px 28px;
  background: linear-gradient(170deg, #262350, #7a3555 60%, #c2410c);
  color: #fff;
  text-align: center;
}

.lock-screen p {
  margin: 0;
  font-size: 18px;
  font-weight: 500;
}

.lock-screen time {
  margin-bottom: 28px;
  font-size: 84px;
  font-weight: 600;
  letter-spacing: -3px;
  line-height: 100px;
}

.lock-screen .list {
  flex: 1;
  max-height: none;
}

.lock-screen .unlock {
  align-self: center;
  padding: 14px 36px;
  background: rgb(0 0 0 / 30%);
  color: #fff;
  font-size: 15px;
}

@media (width < 820px) {
  main {
    flex-direction: column;
    align-items: center;
    padding: 12px;
  }
  .phone {
    position: relative;
    top: 0;
  }
}
