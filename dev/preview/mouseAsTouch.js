const MAX_TAP_DISTANCE = 15;

/** A finger that swipes across a button does not press it; a mouse would. */
export const ignoreClicksAfterDrag = () => {
  let startX = 0;
  const handlePointerDown = event => {
    startX = event.clientX;
  };
  const handleClick = event => {
    if (
      event.pointerType === 'mouse' &&
      Math.abs(event.clientX - startX) > MAX_TAP_DISTANCE
    ) {
      event.stopPropagation();
    }
  };
  window.addEventListener('pointerdown', handlePointerDown, {capture: true});
  window.addEventListener('click', handleClick, {capture: true});
};
