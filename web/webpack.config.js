const path = require('node:path');
const HtmlWebpackPlugin = require('html-webpack-plugin');
const MinimizerPlugin = require('minimizer-webpack-plugin');
const webpack = require('webpack');

const root = path.join(__dirname, '..');
const PDFJS = {
  context: path.dirname(require.resolve('pdfjs-dist/package.json')),
  to: `pdfjs-${require('pdfjs-dist/package.json').version}`,
  info: {minimized: true},
};

module.exports = ({entry = './index.web.js', folder = 'dist'}, {mode}) => ({
  name: `${path.normalize(entry).replace(/\W/g, '-')}-${mode}`,
  context: root,
  entry,
  output: {
    path: path.join(root, folder),
    filename: '[name].[contenthash:8].js',
    assetModuleFilename: '[name].[contenthash:8][ext]',
    clean: true,
    // What PDF.js fetches while it reads a file.
    copy: [
      {...PDFJS, from: '{cmaps,iccs,standard_fonts,wasm}/*', globOptions: {ignore: ['wasm/quickjs*']}},
      {...PDFJS, from: 'legacy/build/pdf.worker.min.mjs', filename: 'worker.js'},
    ],
  },
  cache: {type: 'filesystem', buildDependencies: {config: [__filename]}},
  devtool: mode === 'development' && 'cheap-module-source-map',
  resolve: {
    extensions: ['.web.js', '.js', '.json'],
    alias: {
      'react-native$': 'react-native-web',
      // react-native-svg looks for this only on older versions of react-native-web.
      '@react-native/assets-registry/registry': false,
      // Paper looks for an icon package, and none of its parts that we use draws an icon.
      '@react-native-vector-icons/material-design-icons$': false,
      '@expo/vector-icons/MaterialCommunityIcons': false,
      'react-native-vector-icons/MaterialCommunityIcons': false,
    },
  },
  module: {
    rules: [
      {test: /\.m?js$/, resolve: {fullySpecified: false}},
      {
        test: /\.js$/,
        exclude: /node_modules/,
        loader: 'babel-loader',
        options: {configFile: false, presets: [['@babel/preset-react', {runtime: 'automatic', development: false}]]},
      },
      // The app's own files only define things, so a module that nothing uses can be left out.
      {include: path.join(root, 'js/controls'), sideEffects: false},
      {test: /InteractionManager\.js$/, parser: {exportsPresence: false}},
      {test: /MaterialDesignIcons\.(ttf|json)$/, loader: require.resolve('./usedIconsLoader')},
      {test: /\.(ttf|png|svg|wasm)$/, type: 'asset/resource'},
    ],
  },
  plugins: [
    new HtmlWebpackPlugin({template: 'web/index.html'}),
    new webpack.DefinePlugin({__DEV__: mode === 'development', global: 'globalThis'}),
  ],
  // webpack's own minifier makes a constant of the counter in react-native-web's ImageLoader, so pictures stay blank.
  optimization: {minimizer: [new MinimizerPlugin({minify: MinimizerPlugin.terserMinify})]},
  performance: false,
  stats: 'errors-warnings',
  devServer: {host: '127.0.0.1', port: process.env.PORT ?? 8080, static: false, hot: false},
});
