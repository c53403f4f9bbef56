import "expo-router/entry";

import { runInBackground } from "@/services/backgroundRuns";
import { catchUp } from "@/store/appJournal";
import { ignore } from "@/store/tasks";

// Where the system refuses background work, the app still syncs whenever it is open.
runInBackground(catchUp).catch(ignore);
