/* The two-phone page's layout. */
.stage {
  --phone-width: min(414px, (100vh - 236px) * 0.477);

  display: grid;
  flex: 1;
  grid-template: auto minmax(420px, 1fr) auto / minmax(1080px, 1fr);
  gap: 14px;
  padding: 14px 28px 18px;
  overflow: auto;
  background:
    radial-gradient(42% 55% at 50% 48%, #e6394626, transparent),
    linear-gradient(#33202d, #1c151c 45%, #151318);
  color: #f5f0f1;
  font: 13px/18px DMSans-Medium;

  header {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-between;
  }

  header .tip {
    width: 100%;
    margin: 8px 0 0;
    font: 16px/22px DMSans-Medium;
    text-align: center;
  }

  h1,
  h2 {
    display: flex;
    align-items: center;
    gap: 10px;
    margin: 0;
    font: 24px/40px Fraunces-Bold;
    letter-spacing: -0.4px;
  }

  h2 {
    justify-content: space-between;
    font-size: 19px;

    small {
      color: #a89ba0;
      font: 12px DMSans-Medium;
      letter-spacing: 0;

      &::before {
        content: "";
        display: inline-block;
        width: 7px;
        height: 7px;
        margin-right: 6px;
        border-radius: 50%;
        background: #6d6470;
      }

      &.live::before {
        background: #4ade80;
      }
    }
  }

  summary {
    margin-top: 8px;
    padding: 8px 12px;
    cursor: pointer;
  }

  main {
    display: grid;
    grid-template:
      minmax(0, 1fr) / minmax(266px, 1fr) minmax(0, var(--phone-width)) 7vw
      minmax(0, var(--phone-width)) minmax(266px, 1fr);
  }

  aside {
    width: min(272px, 100% - 20px);
    padding-bottom: 24px;
    overflow-y: auto;
    mask: linear-gradient(to top, transparent, black 28px);
    scrollbar-width: thin;
    scrollbar-color: #46414d transparent;

    &:last-child {
      justify-self: end;
    }
  }

  .thread {
    align-self: center;
    margin-bottom: 90px;
    overflow: visible;
    fill: none;
    stroke: #e63946;
    stroke-width: 2.4;
    stroke-linecap: round;
    stroke-linejoin: round;
    filter: drop-shadow(0 0 10px #e6394699);
  }

  .handset {
    z-index: 1;
    display: flex;
    flex-direction: column;
    align-items: center;
    gap: 16px;
    padding-bottom: 10px;
  }

  .body {
    position: absolute;
    top: 50%;
    left: 50%;
    border-radius: 66px;
    background: #060507;
    box-shadow:
      0 0 0 2px #2b272e,
      0 0 0 4px #6a5f6b,
      0 40px 90px #000a;
    translate: -50% -50%;
  }

  iframe {
    display: block;
    border: 0;
    border-radius: 54px;
    outline: 4px solid #060507;
    outline-offset: -2px;
    background: #151318;
  }
}
