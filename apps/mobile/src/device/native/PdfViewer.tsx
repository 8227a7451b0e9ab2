import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewerProps } from '../DeviceServices';

const FIT_WIDTH = 0;

export function PdfViewer({ file, accessibilityLabel, onError }: PdfViewerProps): ReactElement {
  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={styles.fill}>
      <Pdf
        source={{ uri: file.uri }}
        fitPolicy={FIT_WIDTH}
        trustAllCerts={false}
        onError={onError}
        style={styles.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, backgroundColor: 'transparent' } });
