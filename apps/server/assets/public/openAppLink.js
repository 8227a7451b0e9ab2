/* global document, matchMedia */

// A computer has no app to open. A phone's browser can require a tap, so the link stays visible.
if (matchMedia('(pointer: coarse)').matches) document.getElementById('app-link').click();
