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
    <% for (const file of compilation.namedChunkGroups.get('app')?.getFiles() ?? []) { %>
    <link rel="preload" as="script" href="<%= file %>" />
    <% } %>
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
      #frame {
        position: fixed;
        inset: 0;
        display: grid;
        grid-template-rows: 62px 1fr 60px;
        background: light-dark(#ffffff, #0e1717);
      }
      #frame svg {
        margin: 12px max(12px, 50% - 268px);
      }
      #frame::after {
        content: '';
        grid-row: 3;
        background: #1db3b3;
      }
      #root:not(:empty) + #frame {
        display: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="frame">
      <svg width="38" height="38" aria-hidden="true">
        <rect width="38" height="38" rx="8" fill="#1db3b3" />
        <path d="M11 8h17v22H11z" fill="#fff" />
        <path d="M19 8h6v11l-3-3-3 3z" fill="#ffa500" />
      </svg>
    </div>
  </body>
</html>
