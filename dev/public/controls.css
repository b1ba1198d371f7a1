/* The two-phone page's buttons, rows and switches. */
.stage {
  button,
  select,
  input {
    margin: 0;
    border: 0;
    color: inherit;
    font: inherit;
    cursor: pointer;
  }

  button,
  [type="date"] {
    height: 36px;
    padding: 0 16px;
    border-radius: 18px;
    background: #ffffff12;
    white-space: nowrap;
    transition: 160ms;

    &:enabled:hover {
      background-color: #ffffff24;
    }

    &:enabled:active {
      scale: 0.96;
    }

    &:disabled {
      opacity: 0.45;
      cursor: default;
    }

    &[aria-busy="true"] {
      animation: breathe 600ms infinite alternate;
    }

    &.main {
      background: linear-gradient(#d62f3d, #9b2333);
      color: white;
      font-family: DMSans-Bold;
    }
  }

  a,
  [role="alert"] {
    margin: 0;
    color: #ff7b84;
  }

  img {
    border-radius: 6px;
  }

  .eyebrow {
    color: #a89ba0;
    font: 11px/16px DMSans-Bold;
    letter-spacing: 1.4px;
    text-transform: uppercase;
    white-space: nowrap;
  }

  .bar {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 10px;
    margin: 0;
    padding: 0;
    border: 0;
  }

  .segments {
    z-index: 1;
    display: flex;
    padding: 3px;
    border-radius: 18px;
    background: #ffffff12;

    button {
      height: 30px;
      padding: 0 14px;
      background: none;
    }

    button[aria-pressed="true"]:enabled {
      background: #f5f0f1;
      color: #151318;
    }
  }

  .actions {
    display: flex;
    gap: 6px;
    margin-top: 4px;

    button {
      flex: auto;
      height: 32px;
      padding: 0 10px;
    }
  }

  .group {
    padding: 0 12px;
    border-radius: 16px;
    background: #222026cc;
    box-shadow: inset 0 0 0 1px #ffffff12;

    > * + * {
      border-top: 1px solid #ffffff12;
    }
  }

  dl {
    margin: 10px 0 0;

    > div {
      padding: 9px 0;
    }
  }

  dt {
    color: #a89ba0;
    font-size: 12px;
  }

  dd {
    margin: 0;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  .row {
    display: flex;
    align-items: center;
    justify-content: space-between;
    height: 33px;
  }

  select {
    width: 130px;
    height: 100%;
    background: none;
    color: #cdc2c6;
    text-align: end;

    option {
      background: #2b2831;
    }
  }

  [role="switch"] {
    width: 34px;
    height: 20px;
    border-radius: 10px;
    background: radial-gradient(circle, white 7.5px, transparent 8.5px) 0 / 20px no-repeat #46414d;
    appearance: none;
    transition: 160ms;

    &:checked {
      background-color: #e63946;
      background-position: 100%;
    }
  }
}

@keyframes breathe {
  to {
    opacity: 1;
  }
}
