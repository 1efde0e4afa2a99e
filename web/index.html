<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'self' data: blob:; script-src 'self' 'wasm-unsafe-eval'; style-src 'self' 'unsafe-inline'" />
    <title>MS Journal</title>
    <link rel="icon" href="<%= require('./icon.svg') %>" />
    <style>
      @font-face {
        font-family: AtkinsonHyperlegibleNext-Regular;
        src: url(<%=require('../assets/fonts/AtkinsonHyperlegibleNext-Regular.ttf')%>);
      }
      @font-face {
        font-family: AtkinsonHyperlegibleNext-Bold;
        src: url(<%=require('../assets/fonts/AtkinsonHyperlegibleNext-Bold.ttf')%>);
      }
      @font-face {
        font-family: MaterialDesignIcons;
        src: url(<%=require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf')%>);
      }
      html,
      body,
      #root {
        display: flex;
        flex-direction: column;
        height: 100%;
        margin: 0;
        overflow: hidden;
        /* A doubled tap must not zoom. */
        touch-action: manipulation;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
