import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Pdf from 'react-native-pdf';
import type {PdfViewProps} from '../views';

const FIT_WIDTH = 0;

export function PdfView({
  file,
  accessibilityLabel,
  onLoad,
  onPageChange,
  onError,
}: PdfViewProps) {
  // Given a URL or a `data:` URI, the library would keep its own copy and never delete it.
  const source = useMemo(() => ({uri: `file://${file.path}`}), [file.path]);
  return (
    <View accessibilityLabel={accessibilityLabel} style={styles.fill}>
      <Pdf
        source={source}
        trustAllCerts={false}
        fitPolicy={FIT_WIDTH}
        maxScale={5}
        spacing={12}
        onLoadComplete={pageCount => onLoad?.(pageCount)}
        onPageChanged={onPageChange}
        onError={() => onError()}
        style={styles.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1, backgroundColor: 'transparent'},
});
