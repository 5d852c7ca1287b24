import { type Issue, MAX_PHOTOS } from '@dutylane/domain/fleet/issue';
import { can } from '@dutylane/domain/team/permissions';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { CompanyData } from '../database/company-data';
import { only } from '../database/rows';
import { inCompany, type View } from '../database/scope';
import { photos } from '../database/tables/issues';
import type { Caller } from '../http/access';
import { invalidField, notAllowed, notFound } from '../http/refusal';
import { digestOf } from '../sign-in/secrets';
import { cleanPhoto } from './clean-photo';
import { updateIssue } from './issue-changes';
import { asSeenBy, loadIssue } from './issue-queries';

function photoPath(issueId: string, digest: string): string {
  return `/issues/${issueId}/photos/${digest}`;
}

async function loadIssueToAddTo(view: View, id: string): Promise<Issue> {
  const issue = await loadIssue(view, id);
  if (issue.reportedBy !== view.member.uid && !can(view.member, 'fleet.manage')) {
    throw notAllowed('You can add photos only to your own reports.');
  }
  return issue;
}

@Injectable()
export class PhotosService {
  constructor(private readonly data: CompanyData) {}

  async add(caller: Caller, issueId: string, upload: Buffer | undefined): Promise<Issue> {
    // Image work is slow. It comes after the caller is known to be allowed, and before the lock.
    await loadIssueToAddTo(this.data.view(caller), issueId);
    if (!upload)
      throw invalidField('invalid', 'photo', 'Send the file in a multipart field named photo.');
    const photo = { issueId, digest: digestOf(upload), jpeg: await cleanPhoto(upload) };
    const path = photoPath(issueId, photo.digest);

    return this.data.write(caller, async (write) => {
      const issue = await loadIssueToAddTo(write, issueId);
      if (issue.photoPaths.includes(path)) return asSeenBy(write, issue);
      if (issue.photoPaths.length >= MAX_PHOTOS) {
        throw invalidField(
          'too_many_photos',
          'photo',
          `A report can have at most ${MAX_PHOTOS} photos.`,
        );
      }
      await write.db.insert(photos).values({ ...photo, companyId: write.company.id });
      return asSeenBy(
        write,
        await updateIssue(write, issue, { photoPaths: [...issue.photoPaths, path] }),
      );
    });
  }

  async read(caller: Caller, issueId: string, digest: string): Promise<Buffer> {
    const view = this.data.view(caller);
    const issue = await loadIssue(view, issueId);
    if (!issue.photoPaths.includes(photoPath(issueId, digest))) throw notFound('photo');
    const isThisPhoto = inCompany(
      view,
      photos,
      eq(photos.issueId, issueId),
      eq(photos.digest, digest),
    );
    return only(await view.db.select().from(photos).where(isThisPhoto)).jpeg;
  }
}
