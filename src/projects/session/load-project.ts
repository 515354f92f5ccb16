import { createDefaultSettings } from '../../audio/default-settings';
import type { TakeCalibration } from '../../audio/engine-params';
import type { Settings } from '../../audio/settings';
import type { AnalysisResult } from '../../native/audio-module';
import type { Project } from '../project';
import type { ServiceContext } from '../service-context';
import { deserializeSettings } from '../storage/stored-settings';

export interface LoadedProject {
  project: Project;
  analysis: AnalysisResult;
  settings: Settings;
  hasLostSettings: boolean;
  calibration: TakeCalibration;
}

export async function loadProject(
  { repository, unsavedSettings }: ServiceContext,
  projectId: string,
): Promise<LoadedProject> {
  const { project, analysis } = await repository.accessProject(
    projectId,
    async (stored, directory) => ({
      project: stored,
      analysis: await directory.readAnalysis(stored),
    }),
  );
  const storedSettings = await unsavedSettings.readLatest(projectId);
  return {
    project,
    analysis,
    settings: storedSettings
      ? deserializeSettings(storedSettings, analysis.notes)
      : createDefaultSettings(analysis),
    hasLostSettings:
      !storedSettings && (await repository.getDirectory(projectId).settings.hasBeenWritten()),
    calibration: {
      inputGainDb: project.inputGainDb,
      tuningOffsetCents: analysis.tuningOffsetCents,
    },
  };
}
