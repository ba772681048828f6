import Feather from '@expo/vector-icons/Feather';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';
import { typography } from '@/constants/typography';

import type { SampleApp } from '../../sampleApps';
import { SampleAppIcon } from '../SampleAppIcon';
import { SystemPage } from './SystemPage';

const POSTS = [
  { title: 'Picked for you', age: '2 min ago', caption: 'Just one more, then bed.', sunX: 118 },
  { title: 'Trending now', age: '14 min ago', caption: 'Wait for the ending.', sunX: 44 },
  { title: 'You may have missed', age: '1 h ago', caption: 'Part 7 of 42.', sunX: 82 },
];

interface SampleAppPageProps {
  app: SampleApp;
  onClose: () => void;
}

/** The content of a sample app that is not shielded. */
export function SampleAppPage({ app, onClose }: SampleAppPageProps): ReactElement {
  return (
    <SystemPage title={app.name} onClose={onClose}>
      {POSTS.map((post) => (
        <View key={post.title} role="article" style={styles.post}>
          <View style={styles.row}>
            <SampleAppIcon app={app} size={36} />
            <View>
              <Text style={styles.title}>{post.title}</Text>
              <Text style={styles.age}>{post.age}</Text>
            </View>
          </View>
          <LinearGradient colors={app.gradient} style={styles.picture}>
            <Svg width="100%" height="100%" viewBox="0 0 160 100">
              <Circle cx={post.sunX} cy={30} r={13} fill="white" opacity={0.8} />
              <Path d="M0 72 34 44l26 22 28-16 30 20 42-26v56H0Z" opacity={0.2} />
              <Path d="M0 86q40-26 80-6t80-4v24H0Z" opacity={0.3} />
            </Svg>
          </LinearGradient>
          <View style={styles.row}>
            <Text style={styles.caption}>{post.caption}</Text>
            <View aria-hidden style={styles.row}>
              <Feather name="heart" size={20} color={colors.labelSecondary} />
              <Feather name="message-circle" size={20} color={colors.labelSecondary} />
              <Feather name="send" size={20} color={colors.labelSecondary} />
            </View>
          </View>
        </View>
      ))}
    </SystemPage>
  );
}

const styles = StyleSheet.create({
  post: { gap: spacing.medium },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  title: { ...typography.rowTitle, color: colors.label },
  age: { ...typography.caption, color: colors.labelSecondary },
  picture: { aspectRatio: 1.6, overflow: 'hidden', borderRadius: radius.card },
  caption: { ...typography.body, flex: 1, color: colors.label },
});
