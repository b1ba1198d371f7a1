/* The pretend phone's own screens and bars. */
.system {
  position: fixed;
  z-index: 10000;
  color: white;
  font: 15px/20px DMSans-Medium;

  button {
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    text-align: start;
    cursor: pointer;
    transition: scale 160ms;

    &:active {
      scale: 0.97;
    }
  }

  p,
  figure {
    margin: 0;
  }

  .glass {
    background: #3a2c40b8;
    box-shadow: inset 0 0 0 1px #ffffff1c;
    backdrop-filter: blur(24px) saturate(1.5);
  }

  .screen {
    position: fixed;
    inset: -2px;
    display: flex;
    flex-direction: column;
    align-items: center;
  }

  .wallpaper {
    background:
      radial-gradient(120% 55% at 100% 100%, #c9605c, transparent),
      radial-gradient(120% 60% at 0% 62%, #6d3570, transparent),
      linear-gradient(#171a3a, #3a2350 60%, #4d2445);
  }

  .widgets {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-between;
    row-gap: 14px;
    padding: 74px 24px 150px;
    overflow-y: auto;
    scrollbar-width: none;
    mask: linear-gradient(
      transparent 44px,
      black 70px calc(100% - 170px),
      transparent calc(100% - 110px)
    );

    button {
      display: block;
    }

    figcaption {
      margin-top: 4px;
      font-size: 12px;
      text-align: center;
    }
  }

  .dock {
    position: absolute;
    bottom: 28px;
    padding: 14px;
    border-radius: 28px;
    background: #ffffff30;
  }

  .app-icon {
    display: flex;
    flex: none;
    align-items: center;
    justify-content: center;
    overflow: hidden;
    border-radius: 23%;

    > * {
      flex: none;
    }
  }

  .date {
    font-size: 19px;
    line-height: 28px;
    opacity: 0.85;
  }

  .time {
    font: 96px/104px DMSans-Bold;
    letter-spacing: -3px;
  }

  .lock {
    padding: 80px 12px 44px;
  }

  .accessories {
    display: grid;
    grid-template-columns: auto auto;
    gap: 12px 24px;
  }

  .alerts {
    display: flex;
    flex-direction: column-reverse;
    gap: 8px;
    width: 100%;
    margin-top: auto;
    overflow-y: auto;
  }

  .alert {
    display: flex;
    align-items: center;
    gap: 12px;
    width: 100%;
    padding: 14px;
    border-radius: 24px;
    font-family: DMSans-Regular;

    strong {
      display: block;
      font: 15px/20px DMSans-Bold;
    }
  }

  .banner {
    position: fixed;
    inset: 56px 10px auto;
    animation: visit 6s both;
  }

  .standby {
    flex-flow: row wrap;
    place-content: space-evenly;
    background: black;
    text-align: center;

    .time {
      font-size: 30vmin;
      line-height: 1;
    }
  }

  .status-bar {
    position: fixed;
    inset: 0 0 auto;
    display: grid;
    grid-template-columns: 1fr 120px 1fr;
    place-items: center;
    height: 54px;
    font: 16px DMSans-Bold;
    pointer-events: none;
  }

  .camera {
    width: 24px;
    height: 24px;
    border-radius: 20px;
    background: black;

    &.ios {
      width: 116px;
      height: 34px;
    }
  }

  .home-bar {
    position: fixed;
    inset: auto calc(50% - 76px) 0;
    height: 5px;
    border: 8px solid transparent;
    border-radius: 11px;
    background: white padding-box;
    cursor: pointer;
  }
}

@keyframes visit {
  0%,
  100% {
    visibility: hidden;
    translate: 0 -180px;
  }

  6%,
  94% {
    visibility: visible;
    translate: 0;
  }
}
