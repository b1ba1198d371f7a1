function showInvite() {
  // Chat apps often take a sentence's full stop or bracket into the link.
  const code = /^#([\dA-Z]{6})(?![\dA-Z])/.exec(location.hash.toUpperCase())?.[1];
  document.getElementById("invite").hidden = !code;
  document.getElementById("no-code").hidden = Boolean(code);
  if (!code) return;
  document.getElementById("code").textContent = code;
  // The app's router drops the fragment of a link in its own scheme.
  document.getElementById("open").href = `sincewe://join?code=${code}`;
}

showInvite();
window.addEventListener("hashchange", showInvite);
