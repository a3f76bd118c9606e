import { View } from 'react-native';

import type { LayoutService } from '@/services/types';

const STYLESHEET = `
  #root { justify-content: center; background: #d8d3cd }
  input:focus, textarea:focus { outline: none }
  input, textarea { min-width: 0 }
  textarea { field-sizing: content }
`;

export const browserLayout: LayoutService = {
  Root: ({ direction, children }) => (
    // react-native-web takes the direction from the `dir` attribute, which View's type lacks.
    <View {...{ dir: direction }} style={{ flex: 1, maxWidth: 480, overflow: 'hidden' }}>
      <style>{STYLESHEET}</style>
      {children}
    </View>
  ),
  getStartAlignment: (direction) => (direction === 'rtl' ? 'right' : 'left'),
};
