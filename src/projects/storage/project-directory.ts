import { strings } from '../../i18n';
import type { AnalysisResult } from '../../native/audio-module';
import { AppError } from '../../native/errors';
import type { FileStore } from '../../native/file-store';
import { createUnanalyzedProject, projectSchema, type Project } from '../project';
import { analysisSchema } from './analysis-schema';
import { exportLogSchema, type ExportLog } from './export-record';
import { readJson } from './file-access';
import { SOURCE_FILE_STEM } from './layout';
import { MirroredDocument } from './mirrored-document';
import { storedSettingsSchema, type StoredSettings } from './stored-settings';

const VIDEO_EXTENSION = /\.(mov|mp4)$/;

/** The files of one project. */
export class ProjectDirectory {
  readonly project: MirroredDocument<Project>;
  readonly settings: MirroredDocument<StoredSettings>;
  readonly exportLog: MirroredDocument<ExportLog>;

  constructor(
    private readonly fileStore: FileStore,
    readonly projectId: string,
    readonly path: string,
  ) {
    this.project = new MirroredDocument(fileStore, `${path}/project`, projectSchema);
    this.settings = new MirroredDocument(fileStore, `${path}/settings`, storedSettingsSchema);
    this.exportLog = new MirroredDocument(fileStore, `${path}/exports`, exportLogSchema);
  }

  resolvePath(relativePath: string): string {
    return `${this.path}/${relativePath}`;
  }

  /** If both copies are damaged, describes the source as an unanalyzed project of duration 0. */
  async readProject(fallbackName = strings.projects.recoveredName): Promise<Project> {
    const project = await this.project.read();
    return project ? { ...project, id: this.projectId } : this.recoverProject(fallbackName);
  }

  async readAnalysis({ status, analysisPath }: Project): Promise<AnalysisResult> {
    if (status !== 'ready') {
      throw new AppError('corrupt-analysis', `status is ${status}`);
    }
    const path = this.resolvePath(analysisPath);
    const analysis = analysisSchema.safeParse(await readJson(this.fileStore, path)).data;
    if (!analysis) {
      throw new AppError('corrupt-analysis', `${path} is missing or invalid`);
    }
    return analysis;
  }

  writeAnalysis({ analysisPath }: Project, analysis: AnalysisResult): Promise<void> {
    return this.fileStore.writeText(this.resolvePath(analysisPath), JSON.stringify(analysis));
  }

  private async recoverProject(name: string): Promise<Project> {
    if (!(await this.fileStore.hasPath(this.path))) {
      throw new AppError('file-missing', `${this.path} does not exist`);
    }
    const entries = await this.fileStore.listDirectory(this.path);
    const source = entries.find(entry => entry.name.startsWith(`${SOURCE_FILE_STEM}.`));
    const sourcePath = source?.name ?? SOURCE_FILE_STEM;
    return createUnanalyzedProject({
      id: this.projectId,
      name,
      kind: VIDEO_EXTENSION.test(sourcePath) ? 'video' : 'audio',
      sourcePath,
      sourceBytes: source?.sizeBytes ?? 0,
      durationSec: 0,
    });
  }
}
