import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// Libraries ship their browser implementations as `.web.js` files. The app has none of its own.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [react()],
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  resolve: { extensions, alias: { 'react-native': 'react-native-web' } },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
}));
