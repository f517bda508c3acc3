@tailwind base;
@tailwind components;
@tailwind utilities;

/* React Native's defaults, for the kit's plain elements in a browser. */
@layer components {
  .base-text {
    position: relative;
    min-width: 0;
    white-space: pre-wrap;
    overflow-wrap: break-word;
  }
  .one-line {
    max-width: 100%;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  .some-lines {
    display: -webkit-box;
    -webkit-box-orient: vertical;
    max-width: 100%;
    overflow: hidden;
  }
  .base-view,
  .base-pressable {
    position: relative;
    z-index: 0;
    display: flex;
    flex-direction: column;
    flex-shrink: 0;
    align-content: flex-start;
    align-items: stretch;
    min-width: 0;
    min-height: 0;
  }
  .base-pressable {
    text-align: start;
    touch-action: manipulation;
  }
}
