<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Cashfold</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/fonts.css" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A phone's text field has no focus ring. */
      input,
      textarea {
        outline: none;
      }
      /* Yoga's sizing of text, which differs from the CSS defaults. */
      :where([dir='auto']) {
        flex-shrink: 0;
        min-width: 0;
        max-width: 100%;
      }
      * {
        scrollbar-width: none;
      }
      /* react-native-safe-area-context measures this element. These are an iPhone's insets. */
      div[style*='safe-area-inset-top'] {
        padding: 47px 0 34px !important;
      }
      .date-time-picker {
        box-sizing: border-box;
        width: 100%;
        padding: 14px 16px;
        border: 0;
        border-radius: 16px;
        background: #8882;
        font: 16px Inter-Regular;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/index.bundle?platform=web"></script>
  </body>
</html>
