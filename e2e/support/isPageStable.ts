/**
 * Runs in the page, so it cannot refer to module scope. The observation period is counted in
 * frames, because JavaScript animations advance once per frame however slow the machine is.
 */
export async function isPageStable() {
  const observedFrameCount = 6;
  let changeCount = 0;
  function recordChange() {
    changeCount += 1;
  }

  const observer = new MutationObserver(recordChange);
  observer.observe(document.body, {
    attributes: true,
    characterData: true,
    childList: true,
    subtree: true,
  });
  document.addEventListener('scroll', recordChange, {capture: true});
  await document.fonts.ready;
  for (let frameIndex = 0; frameIndex < observedFrameCount; frameIndex += 1) {
    await new Promise(requestAnimationFrame);
  }
  document.removeEventListener('scroll', recordChange, {capture: true});
  observer.disconnect();

  const hasFiniteAnimation = document
    .getAnimations()
    .some(
      ({effect, playState}) => playState === 'running' && effect.getTiming().iterations < Infinity,
    );
  return changeCount === 0 && !hasFiniteAnimation;
}
