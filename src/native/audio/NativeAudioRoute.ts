import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from 'react-native';

export interface Spec extends TurboModule {
  /** Android's ACTION_AUDIO_BECOMING_NOISY: the output is about to move to the speaker. */
  readonly onBecomingNoisy: CodegenTypes.EventEmitter<void>;
}

/** Null on iOS, where react-native-audio-api reports route changes itself. */
export default TurboModuleRegistry.get<Spec>('AudioRoute');
