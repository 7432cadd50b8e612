export const de: Record<string, string> = {
  'attachment.page': 'Seite {page}',
  'attachment.removePage': 'Seite {page} entfernen',
  'attachment.pdf': 'PDF, {pages, plural, one {# Seite} other {# Seiten}}',
  'attachment.removePdf': 'PDF {page} entfernen',
  'attachment.pageOf': 'Seite {page} von {pages}',
  'attachment.previous': 'Zurück',
  'attachment.next': 'Weiter',
  'attachment.fullScreen': 'Im Vollbild zeigen',
  'attachment.missing': 'Datei fehlt',
  'attachment.onItsWay': 'Wird aus iCloud geladen',
  'attachment.notShown': 'Nicht anzeigbar',
  'attachment.scanPage': 'Seite scannen',
  'attachment.addPage': 'Seite hinzufügen',
  'attachment.addFile': 'Datei anhängen',

  'attachmentViewer.title': '{number} von {count}',

  'breakdown.title': 'Auswertung',
  'breakdown.method': 'Zählweise',
  'breakdown.calendar': 'Kalendermonate',
  'breakdown.calendarNote':
    'Volle Kalendermonate jeder Fahrtzeit, dann die Resttage mit 30 Tagen je Monat, wie die britische MCA zählt.',
  'breakdown.thirtyDay': '30-Tage-Monate',
  'breakdown.thirtyDayNote':
    'Alle Seetage mit 30 Tagen je Monat, wie die US-Küstenwache zählt.',
  'breakdown.byFlag': 'Nach Flagge',
  'breakdown.revalidation': 'Verlängerung (STCW A-I/11)',
  'breakdown.revalidationNote':
    'Es zählt nur Fahrtzeit als Offizier, und einer der beiden Nachweise genügt. Ihre Schifffahrtsverwaltung entscheidet.',
  'breakdown.byCompany': 'Nach Reederei',
  'breakdown.tankers': 'Tankerbefähigungen',
  'breakdown.tankersNote':
    'Jede erfordert 3 Monate als Offizier auf diesem Schiffstyp in den letzten fünf Jahren.',
  'breakdown.experienceNote':
    'Die Zeit bei der Reederei zählt in Kalenderjahren, samt Urlaub. Die übrigen Werte sind Jahre an Bord.',
  'breakdown.notCounted': 'Nicht gezählt',
  'breakdown.notCountedNote':
    'Diese Verträge zählen zur gesamten Seefahrtzeit, aber nicht dort, wo es auf Dienstgrad oder Schiffstyp ankommt.',
  'breakdown.fiveYears': '12 Monate in den letzten fünf Jahren',
  'breakdown.sixMonths': '3 Monate in den letzten sechs Monaten',
  'breakdown.oil': 'Öltanker',
  'breakdown.chemical': 'Chemikalientanker',
  'breakdown.gas': 'Flüssiggastanker',

  'category.stcw': 'STCW-Zeugnis',
  'category.medical': 'Tauglichkeit',
  'category.passport': 'Reisepass',
  'category.visa': 'Visum',
  'category.seamansBook': 'Seefahrtbuch',
  'category.other': 'Sonstiges',

  'common.cancel': 'Abbrechen',
  'common.close': 'Schließen',
  'common.save': 'Speichern',
  'common.delete': 'Löschen',
  'common.share': 'Teilen',
  'common.import': 'Import',
  'common.exporting': 'Backup wird erstellt…',
  'common.calendarFailed':
    'Ihr Kalender ließ sich nicht aktualisieren und zeigt vielleicht alte Termine.',
  'common.syncPaused':
    'Die Synchronisierung pausiert, weil Pro abgelaufen ist.',
  'common.syncStopped':
    'In iCloud fehlt, was dieses Gerät dort gespeichert hat, etwa nach einem Konto- oder Telefonwechsel. Es wurde nichts zusammengeführt oder gesendet. Prüfen Sie, ob es Ihr iCloud-Konto ist, und schalten Sie die Synchronisierung unter „Einstellungen“ wieder ein.',
  'common.updateThisDevice':
    'Auf Ihrem anderen Gerät ist Dittybox neuer. Aktualisieren Sie die App auch hier, um weiter zu synchronisieren.',
  'common.retry': 'Wiederholen',
  'common.openSettings': 'Einstellungen öffnen',
  'common.syncPending': 'Abgleich ausstehend',
  'common.restoreBackup': 'Backup wiederherstellen',
  'common.privacyPolicy': 'Datenschutz',
  'common.language': 'Sprache',
  'common.noPasscode':
    'Dieses Gerät hat keine Displaysperre. Legen Sie in den Systemeinstellungen einen Code fest und versuchen Sie es erneut.',

  'contract.overdue':
    'Der Vertrag auf {vessel} sollte am {date} enden. Haben Sie abgemustert?',
  'contract.stillOpen':
    'Für {vessel} fehlt die Abmusterung, daher zählen die Tage weiter. Haben Sie abgemustert?',
  'contract.enterSignOff': 'Abmusterung eintragen',
  'contract.signOffTitle': 'Haben Sie abgemustert?',
  'contract.signOffMessage':
    'Bei einem Vertrag, der beendet sein sollte, fehlt die Abmusterung. Seefahrtzeit und Heuer zählen bis heute.',
  'contract.stillOnBoard': 'Ich bin noch an Bord',
  'contract.met': 'Erfüllt',
  'contract.toGo': 'Noch {length}',
  'contract.served': 'Gefahren: {length}',
  'contract.reachedOn':
    'Mit Ihren laufenden und geplanten Verträgen am {date} erreicht.',
  'contract.notReached':
    'Ihre laufenden und geplanten Verträge reichen dafür noch nicht.',
  'contract.nextLicence': 'Nächstes Patent',
  'contract.unknownRank':
    'Der Dienstgrad wurde nicht erkannt. Zum Korrigieren tippen.',
  'contract.unknownType':
    'Der Schiffstyp wurde nicht erkannt und zählt daher nicht als Tanker. Zum Korrigieren tippen.',

  'contractForm.addTitle': 'Vertrag',
  'contractForm.editTitle': 'Bearbeiten',
  'contractForm.vessel': 'Schiff',
  'contractForm.vesselName': 'Schiffsname',
  'contractForm.imo': 'IMO-Nummer',
  'contractForm.imoLength': 'Eine IMO-Nummer hat sieben Ziffern.',
  'contractForm.imoCheckDigit':
    'Die Prüfziffer stimmt nicht, vielleicht ein Tippfehler. Sie können trotzdem speichern.',
  'contractForm.flag': 'Flagge',
  'contractForm.vesselType': 'Schiffstyp',
  'contractForm.service': 'Dienst an Bord',
  'contractForm.signOn': 'Anmusterung',
  'contractForm.signOff': 'Abmusterung',
  'contractForm.signOffHint': 'Leer lassen, solange Sie an Bord sind.',
  'contractForm.plannedEnd': 'Geplantes Ende',
  'contractForm.beforeSignOn':
    'Das Datum darf nicht vor der Anmusterung liegen.',
  'contractForm.overlap':
    'Der Zeitraum überschneidet sich mit {vessel}. Gemeinsame Tage zählen nur einmal.',
  'contractForm.overdue':
    'Das geplante Ende ist vorbei. Haben Sie abgemustert? Bis Sie das Datum eintragen, zählen die Tage weiter.',
  'contractForm.pay': 'Heuer',
  'contractForm.currency': 'Währung',
  'contractForm.payBasis': 'Angabe der Heuer',
  'contractForm.totalHint':
    'Alles, was der ganze Vertrag laut Heuerabrechnungen einbringt: auch Überstunden, Urlaubsgeld, Prämien und Gehalt an Land.',
  'contractForm.amountNeeded': 'Geben Sie den gezahlten Betrag ein.',
  'contractForm.evidence': 'Nachweise',
  'contractForm.evidenceNote':
    'Die Seite im Seefahrtbuch, eine Dienstbescheinigung, der Heuervertrag oder Abrechnungen.',
  'contractForm.repeat': 'Vertrag wiederholen',
  'contractForm.paidStatus': 'Zahlungsstatus',
  'contractForm.amountPaid': 'Gezahlter Betrag',
  'contractForm.moreDetails': 'Weitere Angaben',
  'contractForm.company': 'Reederei',
  'contractForm.grossTonnage': 'Bruttoraumzahl (BRZ)',
  'contractForm.deadweight': 'Tragfähigkeit in Tonnen',
  'contractForm.engineType': 'Maschinentyp',
  'contractForm.enginePower': 'Maschinenleistung in kW',
  'contractForm.notes': 'Notizen',
  'contractForm.deleteTitle': 'Diesen Vertrag löschen?',
  'contractForm.deleteMessage':
    'Seine Seetage und seine Heuer fallen aus Ihren Summen, und seine Nachweise werden mitgelöscht. Das lässt sich nicht rückgängig machen.',

  'copies.cv': 'Lebenslauf',
  'copies.documents': 'Dokumente',
  'copies.cvAndDocuments': 'Lebenslauf und Dokumente',
  'copies.incomplete':
    'Eine Datei dieses Dokuments fehlt auf diesem Gerät oder ist beschädigt. Die übrigen können Sie weiterhin einzeln öffnen und teilen.',

  'crop.cropTitle': 'Zuschneiden',
  'crop.cropConfirm': 'Verwenden',
  'crop.cropCancel': 'Abbrechen',

  'deckService.any': '{length} im Decksdienst',
  'deckService.cadet': '{length} als nautischer Offiziersassistent',
  'deckService.officer': '{length} als nautischer Offizier',
  'deckService.senior': '{length} als Erster Offizier',

  'defaultReminders.title': 'Standarderinnerungen',
  'defaultReminders.note':
    'Jedes neue Dokument erhält diese Erinnerungen. Vorhandene Dokumente behalten ihre eigenen.',

  'dialogs.ok': 'OK',
  'dialogs.cancel': 'Abbrechen',
  'dialogs.failedTitle': 'Das hat nicht geklappt',
  'dialogs.failed':
    'Ihre Einträge sind unverändert. Prüfen Sie, ob auf dem Gerät Speicher frei ist, und versuchen Sie es erneut.',
  'dialogs.logbookFull':
    'Ihre Einträge haben die Grenze von {megabytes}\u00a0MB Text erreicht, daher wurde dies nicht gespeichert. Löschen Sie einen Eintrag oder kürzen Sie lange Notizen, um Platz zu schaffen.',
  'dialogs.alreadyRenewed':
    'Dieses Dokument wurde inzwischen erneuert. Bearbeiten Sie stattdessen das neue.',
  'dialogs.datesChanged':
    'Auf Ihrem anderen Gerät wurde inzwischen ein Datum geändert, und die beiden passen nicht mehr zusammen. Öffnen Sie das Formular erneut.',
  'dialogs.lockedMeanwhile':
    'Dittybox wurde gesperrt, bevor die Datei fertig war. Lassen Sie die App geöffnet und versuchen Sie es erneut.',
  'dialogs.notSavedThere':
    'Am gewählten Ort ließ sich die Datei nicht speichern. Prüfen Sie den freien Speicher oder wählen Sie einen anderen.',
  'dialogs.libraryDenied':
    'Dittybox hat keinen Zugriff auf Ihre Fotos. Erlauben Sie ihn in den Systemeinstellungen.',
  'dialogs.noCalendar':
    'Auf diesem Gerät nimmt kein Kalender neue Termine an. Legen Sie in Ihrer Kalender-App einen an und versuchen Sie es erneut.',

  'document.daysLeft':
    '{days, plural, =0 {nur noch heute} one {noch # Tag} other {noch # Tage}}',
  'document.daysAgo': '{days, plural, one {vor # Tag} other {vor # Tagen}}',
  'document.archived': 'Archiviert',
  'document.expiryBeforeIssue':
    'Das Ablaufdatum darf nicht vor dem Ausstellungsdatum liegen.',
  'document.noExpiryHint': 'Leer lassen, wenn es unbefristet gilt.',
  'document.otherDates': 'Datumsangaben auf der Seite: {label}',
  'document.twoReadings':
    'Dieses Datum lässt sich auf zwei Arten lesen. Wählen Sie die richtige.',
  'document.readings': 'Lesarten: {label}',
  'document.workedOut': 'Laut Gültigkeitsdauer: {date}',
  'document.whoseTitle': 'Wem gehört dieses Dokument?',
  'document.whose':
    '„{title}“ ist auf {holder} ausgestellt. Dokumente anderer Personen fehlen im Lebenslauf und in der Prüfung vor dem Anmustern, behalten aber ihre Erinnerungen.',
  'document.mine': 'Mir',
  'document.someoneElses': 'Jemand anderem',

  'documentDetail.title': 'Dokument',
  'documentDetail.edit': 'Bearbeiten',
  'documentDetail.goneTitle': 'Dieses Dokument wurde gelöscht',
  'documentDetail.gone': 'Gehen Sie zurück zu Ihren anderen Dokumenten.',
  'documentDetail.reminders': 'Erinnerungen',
  'documentDetail.remindersNote': 'Erinnerungen kommen um 09:00 Uhr Ortszeit.',
  'documentDetail.noExpiryNote':
    'Erinnerungen gibt es, sobald das Dokument ein Ablaufdatum hat.',
  'documentDetail.expiryDayNote':
    'Alle sind vorbei, daher kommt noch eine am Ablauftag um 09:00 Uhr.',
  'documentDetail.noneToCome': 'Es steht keine Erinnerung mehr aus.',
  'documentDetail.sharePdf': 'Als PDF teilen',
  'documentDetail.scanNext': 'Nächster Scan',
  'documentDetail.inCv': 'Im Lebenslauf zeigen',
  'documentDetail.someoneElses': 'Dokument einer anderen Person',
  'documentDetail.someoneElsesDetail':
    'Nicht im Lebenslauf und in der Prüfung vor dem Anmustern',
  'documentDetail.archiveTitle': 'Dieses Dokument archivieren?',
  'documentDetail.archiveMessage':
    'Seine Erinnerungen enden. Sie haben mehr als die {documents} Dokumente der kostenlosen Version, daher bräuchten Sie zum Zurückholen Pro.',
  'documentDetail.bringOldBackTitle': 'Altes Dokument zurückholen?',
  'documentDetail.bringOldBackMessage':
    'Sie haben ein erneuertes Dokument gelöscht. Sein Vorgänger liegt im Archiv und hat dort keine Erinnerungen.',
  'documentDetail.bringOldBack': 'Zurückholen',
  'documentDetail.leaveArchived': 'Im Archiv lassen',
  'documentDetail.passed': 'Bereits vorbei',
  'documentDetail.addToCalendar': 'In Kalender eintragen',
  'documentDetail.removeFromCalendar': 'Aus Kalender entfernen',
  'documentDetail.inCalendar': 'In Ihrem Kalender am {date}',
  'documentDetail.renew': 'Erneuern',
  'documentDetail.archive': 'Archivieren',
  'documentDetail.archiveDetail':
    'Bleibt samt Scans erhalten, ohne Erinnerungen und nicht im Bericht',
  'documentDetail.bringBack': 'Aus dem Archiv zurückholen',
  'documentDetail.deleteTitle': 'Dieses Dokument löschen?',
  'documentDetail.deleteMessage':
    'Seine Scans, Erinnerungen und der Kalendertermin werden mitgelöscht. Das lässt sich nicht rückgängig machen.',

  'documentField.category': 'Kategorie',
  'documentField.title': 'Bezeichnung',
  'documentField.number': 'Nummer',
  'documentField.holderName': 'Ausgestellt auf',
  'documentField.issuer': 'Ausstellende Stelle',
  'documentField.issueDate': 'Ausstellungsdatum',
  'documentField.expiryDate': 'Ablaufdatum',
  'documentField.notes': 'Notizen',
  'documentField.scans': 'Scans und Dateien',

  'documentForm.addTitle': 'Dokument',
  'documentForm.editTitle': 'Bearbeiten',
  'documentForm.renewTitle': 'Erneuern',
  'documentForm.nothingRead': 'Kein Text erkannt; bitte von Hand ausfüllen',
  'documentForm.renewing':
    'Scannen Sie das neue Dokument oder geben Sie Nummer und Datumsangaben ein. Beim Speichern wird das alte archiviert.',
  'documentForm.renewAnywayTitle': 'Altes Dokument ersetzen?',
  'documentForm.renewalHasNoExpiry':
    'Das neue Dokument hat kein Ablaufdatum. Das alte kommt ins Archiv, und Sie werden an keines der beiden erinnert.',
  'documentForm.renewalIsNotLater':
    'Das neue Dokument gilt nicht länger als das alte. Prüfen Sie sein Ablaufdatum.',
  'documentForm.removeExpiryTitle': 'Ablaufdatum entfernen?',
  'documentForm.removeExpiry':
    'Ohne Ablaufdatum kommt für dieses Dokument keine Erinnerung.',
  'documentForm.renewAnyway': 'Trotzdem speichern',

  'documents.title': 'Dokumente',
  'documents.add': 'Anlegen',
  'documents.scan': 'Scannen',
  'documents.emptyTitle': 'Noch keine Dokumente',
  'documents.empty':
    'Scannen Sie ein Zeugnis oder legen Sie es von Hand an. Dittybox warnt Sie Wochen vor dem Ablauf.',
  'documents.group': '{name} ({count, number})',
  'documents.archived': 'Archiviert',
  'documents.importFolder': 'PDFs und Fotos importieren',
  'documents.filter': 'Nach Kategorie filtern',
  'documents.allCategories': 'Alle',
  'documents.details': 'Details',
  'documents.syncStoppedTitle': 'Synchronisierung abgeschaltet',
  'documents.syncStopped':
    'Synchronisierung abgeschaltet: Die Einträge dieses Geräts sind nicht mehr in iCloud.',
  'documents.backupDue': 'Einige Einträge sind in keinem Backup.',
  'documents.backUp': 'Sichern',
  'documents.mayPause': 'Android kann Ihre Erinnerungen auf See pausieren.',
  'documents.pausingTitle': 'Damit Erinnerungen auch auf See kommen',
  'documents.pausing':
    'Android pausiert Apps, die einige Monate nicht genutzt werden, und ihre Erinnerungen bleiben aus. Schalten Sie in der App-Info von Dittybox das Pausieren bei Nichtnutzung aus. Ein Kalendertermin ist eine gute zweite Erinnerung.',
  'documents.gotIt': 'Verstanden',
  'documents.allLast': 'Alle Dokumente reichen für den Vertrag',
  'documents.someLapse':
    '{count, plural, one {# Dokument läuft für den Vertrag zu früh ab} other {# Dokumente laufen für den Vertrag zu früh ab}}',
  'documents.until': '{vessel}, bis {date}',
  'documents.checkOffer': 'Gelten meine Papiere lange genug?',

  'earnings.title': 'Heuer für die Steuer',
  'earnings.year': 'Steuerjahr',
  'earnings.seaDays': 'Seetage',
  'earnings.share': 'Aufstellung teilen (CSV)',
  'earnings.noWages':
    'Keine Heuer in diesem Jahr. Ein Vertrag zählt hier, sobald er eine Heuer und Seetage hat.',
  'earnings.notDaysAbroad':
    'Seetage sind keine Auslandstage. Diese zählt das Finanzamt nach eigenen Regeln.',

  'engineService.any': '{length} im Maschinendienst',
  'engineService.cadet': '{length} als technischer Offiziersassistent',
  'engineService.officer': '{length} als technischer Offizier',
  'engineService.senior': '{length} als Zweiter Ingenieur',

  'form.requiredLabel': '{label}, Pflichtfeld',
  'form.required': 'Bitte ausfüllen.',
  'form.tooLong': 'Geben Sie höchstens {max, number} Zeichen ein.',
  'form.chooseDate': 'Datum wählen: {label}',
  'form.datePlaceholder': 'TT.MM.JJ',
  'form.notADate':
    'Geben Sie Tag, Monat und Jahr ein, etwa 12.3.27, oder wählen Sie im Kalender.',
  'form.impossibleDate':
    'Prüfen Sie das Jahr. Das Datum muss zwischen {earliest} und {latest} liegen.',
  'form.clearField': 'Leeren: {label}',
  'form.notANumber': 'Geben Sie eine Zahl ein, nur in Ziffern.',
  'form.ambiguous':
    'Das können Tausender oder Nachkommastellen sein. Lassen Sie bei Tausendern das Trennzeichen weg. Hängen Sie bei Nachkommastellen eine Null an.',
  'form.tooManyDecimals':
    '{digits, plural, =0 {Geben Sie eine ganze Zahl ein.} one {Geben Sie höchstens # Nachkommastelle ein.} other {Geben Sie höchstens # Nachkommastellen ein.}}',
  'form.tooLarge': 'Diese Zahl ist zu groß.',
  'form.done': 'Fertig',
  'form.choose': 'Auswählen',
  'form.suggestions': 'Vorschläge: {label}',
  'form.discardTitle': 'Änderungen verwerfen?',
  'form.discardMessage': 'Ihre Eingaben sind noch nicht gespeichert.',
  'form.discard': 'Verwerfen',
  'form.keepEditing': 'Weiter bearbeiten',

  'goalForm.title': 'Ihr Ziel',
  'goalForm.licence': 'Patent',
  'goalForm.since': 'Fahrtzeit zählt ab',
  'goalForm.sinceHint':
    'Meist das Datum Ihres jetzigen Patents. Leer lassen, um alle Fahrtzeit zu zählen.',
  'goalForm.ownRules': 'Vorgaben Ihrer Verwaltung',
  'goalForm.ownRulesNote':
    'Die Vorgaben sind je nach Verwaltung verschieden. Bleibt ein Feld leer, gilt der übliche Wert.',
  'goalForm.months': 'Nötige Monate',
  'goalForm.otherMonths': 'Monate auf dem anderen Weg',
  'goalForm.partMonths': 'Davon im höheren Dienstgrad',
  'goalForm.usually': 'Üblich: {requirement}.',
  'goalForm.monthsRange': 'Geben Sie eine ganze Zahl von 1 bis {max} ein.',
  'goalForm.leastTonnage': 'Mindest-BRZ',
  'goalForm.leastPower': 'Mindestleistung in kW',
  'goalForm.followRank': 'Wieder nach Dienstgrad',

  'importContracts.title': 'Fahrtzeit-Import',
  'importContracts.introTitle': 'Aus Ihrer eigenen Tabelle',
  'importContracts.intro':
    'Wählen Sie eine Excel-, OpenDocument-, CSV- oder Textdatei, etwa Ihren letzten Bewerbungsbogen. Nichts ändert sich, bevor Sie die Vorschau gesehen haben.',
  'importContracts.chooseFile': 'Datei wählen',
  'importContracts.pasted': 'Oder Zeilen samt Überschriften einfügen',
  'importContracts.readPasted': 'Zeilen einlesen',
  'importContracts.refused': 'Das ließ sich nicht lesen',
  'importContracts.dateOrder': 'Welcher Tag ist {text}?',
  'importContracts.dateOrderNote':
    'Ihre Antwort gilt für jedes Datum in der Datei.',
  'importContracts.answerFirst':
    'Wählen Sie zuerst, wie das Datum zu lesen ist.',
  'importContracts.currency': 'Währung der Heuer',
  'importContracts.newContracts': 'Neue Verträge',
  'importContracts.known':
    '{count, plural, one {# Vertrag ist schon vorhanden und wird übersprungen.} other {# Verträge sind schon vorhanden und werden übersprungen.}}',
  'importContracts.noneFound':
    'Keine Verträge gefunden. Geben Sie unten an, in welchen Spalten Schiff und Anmusterung stehen, oder wählen Sie eine andere Datei.',
  'importContracts.columns': 'Spalten',
  'importContracts.column': 'Spalte {number}',
  'importContracts.holds': 'Inhalt der Spalte',
  'importContracts.ignored': 'Nicht importiert',
  'importContracts.problems': 'Nicht lesbar ({count, number})',
  'importContracts.contracts': 'Verträge ({count, number})',
  'importContracts.rowSkipped': 'Zeile {row} wird ausgelassen',
  'importContracts.valueSkipped':
    'Zeile {row} wird ohne diesen Wert importiert',
  'importContracts.import':
    '{count, plural, one {# Vertrag importieren} other {# Verträge importieren}}',
  'importContracts.another': 'Andere Datei wählen',

  'importDocuments.title': 'Import',
  'importDocuments.introTitle': 'Ein ganzer Ordner auf einmal',
  'importDocuments.intro':
    'Wählen Sie alle Ihre Zeugnisse, als PDFs oder Bilder. Sie werden auf diesem Gerät gelesen, und vor dem Speichern prüfen Sie die Liste.',
  'importDocuments.limits':
    'Jede Datei darf bis zu {megabytes}\u00a0MB und {pages} Seiten haben. Sie können Dateien auch aus E-Mails oder einem Messenger mit Dittybox teilen.',
  'importDocuments.chooseFiles': 'Dateien wählen',
  'importDocuments.choosePhotos': 'Fotos wählen',
  'importDocuments.photo': 'Foto {number}',
  'importDocuments.untitled': 'Unbenanntes Dokument',
  'importDocuments.reading': 'Dateien werden gelesen…',
  'importDocuments.readingCount': '{done, number} von {count, number}',
  'importDocuments.saving': 'Wird gespeichert…',
  'importDocuments.known':
    '{count, plural, one {# Datei ist schon vorhanden und wurde übersprungen.} other {# Dateien sind schon vorhanden und wurden übersprungen.}}',
  'importDocuments.needALook': 'Zu prüfen ({count, number})',
  'importDocuments.ready': 'Bereit ({count, number})',
  'importDocuments.attach': 'An „{title}“ anhängen',
  'importDocuments.renew': 'Als Erneuerung von „{title}“ speichern',
  'importDocuments.archive': 'Ins Archiv legen, da es eine neuere Fassung gibt',
  'importDocuments.split':
    'In {count, plural, one {# Dokument} other {# Dokumente}} aufteilen',
  'importDocuments.saveAll': 'Alle speichern ({count, number})',
  'importDocuments.uncheckedTitle': 'Ungeprüft speichern?',
  'importDocuments.uncheckedExpiry':
    '{count, plural, one {Bei # Dokument wurde kein Ablaufdatum gefunden. Es wird als „Unbefristet“ gespeichert und erhält keine Erinnerungen.} other {Bei # Dokumenten wurde kein Ablaufdatum gefunden. Sie werden als „Unbefristet“ gespeichert und erhalten keine Erinnerungen.}}',
  'importDocuments.uncheckedDates':
    'Bei {count, plural, one {# Dokument} other {# Dokumenten}} können die Datumsangaben falsch sein, und damit auch die Erinnerungen.',
  'importDocuments.saveAnyway': 'Trotzdem speichern',
  'importDocuments.checkFirst': 'Erst prüfen',

  'importItem.title': 'Angaben prüfen',
  'importItem.done': 'Fertig',
  'importItem.pages': 'Seiten',
  'importItem.join': 'Seiten eines anderen anfügen',
  'importItem.splitHere': 'Neues Dokument ab Seite {page}',
  'importItem.splitAll': 'Jede Seite als eigenes Dokument',
  'importItem.remove': 'Nicht importieren',

  'importWarning.severalDocuments': 'Enthält wohl mehrere Dokumente',
  'importWarning.noTitle': 'Keine Bezeichnung gefunden',
  'importWarning.noExpiry': 'Kein Ablaufdatum gefunden',
  'importWarning.ambiguousDate': 'Ein Datum ist mehrdeutig',

  'joining.title': 'Klar zum Anmustern?',
  'joining.contract': 'Vertrag',
  'joining.offer': 'Ein Angebot',
  'joining.joiningDate': 'Anmusterung',
  'joining.length': 'Dauer in Monaten',
  'joining.endDate': 'Oder das genaue Enddatum',
  'joining.inThePast': 'Dieses Datum ist vorbei.',
  'joining.beforeJoiningDate':
    'Das Datum darf nicht vor der Anmusterung liegen.',
  'joining.enterDates':
    'Geben Sie einen Zeitraum ab heute ein, um Ihre Dokumente zu prüfen.',
  'joining.more': 'und {count, number} mehr',
  'joining.allLast': 'Alles gilt lange genug',
  'joining.someLapse':
    '{count, plural, one {# Dokument läuft zu früh ab} other {# Dokumente laufen zu früh ab}}',
  'joining.beforeJoining': 'Ablauf vor Anmusterung',
  'joining.onBoard': 'Ablauf an Bord',
  'joining.tooSoonAfter': 'Ablauf zu kurz nach Abmusterung',
  'joining.margins':
    'Verträge werden oft verlängert. Der Reisepass sollte daher sechs Monate über die Abmusterung hinaus gelten, alles andere 30 Tage.',

  'licence.deckOfficer': 'Nautischer Wachoffizier',
  'licence.chiefMate': 'Erster Offizier',
  'licence.master': 'Kapitän',
  'licence.engineerOfficer': 'Technischer Wachoffizier',
  'licence.secondEngineer': 'Zweiter technischer Offizier',
  'licence.chiefEngineer': 'Leiter der Maschinenanlage',
  'licence.deckRating': 'Wachbefähigung Brücke',
  'licence.engineRating': 'Wachbefähigung Maschine',
  'licence.ableDeck': 'Vollmatrose Deck',
  'licence.ableEngine': 'Vollmatrose Maschine',

  'missing.passport': 'Kein Reisepass mit Ablaufdatum erfasst',
  'missing.medical': 'Kein Tauglichkeitszeugnis mit Ablaufdatum erfasst',

  'nextLicence.change': 'Ändern',
  'nextLicence.decides':
    'Welche Fahrtzeit zählt, entscheidet Ihre Schifffahrtsverwaltung.',
  'nextLicence.eitherRoute': 'Einer der beiden Wege genügt.',
  'nextLicence.workshop':
    'Werkstattzeit zählt ebenfalls, ist hier aber nicht enthalten.',
  'nextLicence.onceQualified':
    'Es zählt nur Fahrtzeit seit Ihrer Wachbefähigung. Tragen Sie diesen Tag unter „Ändern“ ein.',
  'nextLicence.since': 'Gezählt ab {date}.',
  'nextLicence.ofWhich': '{all}, davon {part}',
  'nextLicence.leastTonnage':
    '{service} auf Schiffen ab {size, number}\u00a0BRZ',
  'nextLicence.leastPower': '{service} auf Schiffen ab {size, number}\u00a0kW',
  'nextLicence.counted': 'Gezählt ({count, number})',
  'nextLicence.notCounted': 'Nicht gezählt ({count, number})',
  'nextLicence.noTonnage': 'Keine BRZ angegeben',
  'nextLicence.noPower': 'Keine Maschinenleistung angegeben',
  'nextLicence.tonnageTooSmall': 'Die BRZ ist zu klein',
  'nextLicence.powerTooSmall': 'Die Maschinenleistung ist zu gering',
  'nextLicence.otherRank':
    'Dieser Dienstgrad zählt nicht für den kürzesten Weg',
  'nextLicence.tooEarly': 'Vor dem Tag, ab dem die Fahrtzeit zählt',
  'nextLicence.noEvidence': 'Kein Nachweis angehängt',
  'nextLicence.noGoalTitle':
    'Für Ihren Dienstgrad ist keine nächste Stufe bekannt',
  'nextLicence.noGoal': 'Wählen Sie unter „Ändern“ ein Patent.',

  'onboarding.welcome': 'Willkommen an Bord',
  'onboarding.promise':
    'Ihre Zeugnisse, Erinnerungen und Seefahrtzeiten an einem Ort. Ohne Konto, auch ohne Empfang.',
  'onboarding.aboutYou': 'Zu Ihrer Person',
  'onboarding.reminders': 'Vor Ablauf erinnern',
  'onboarding.start': 'Los geht’s',

  'owner.promptTitle': 'Bestätigen Sie Ihre Identität',
  'owner.promptCancel': 'Abbrechen',

  'paidStatus.unpaid': 'Offen',
  'paidStatus.partial': 'Teils gezahlt',
  'paidStatus.paid': 'Gezahlt',

  'parts.search': 'Suchen',
  'parts.clearSearch': 'Suche löschen',
  'parts.noMatches': 'Nichts gefunden',
  'parts.noMatchesHint':
    'Prüfen Sie die Schreibweise oder suchen Sie mit weniger Wörtern.',
  'parts.calendarDenied':
    'Der Kalenderzugriff ist aus. Ablaufdaten lassen sich daher nicht in Ihren Kalender eintragen oder dort aktualisieren.',
  'parts.freeLimit':
    '{count, number} von {limit, number} in der kostenlosen Version',
  'parts.overFreeLimit': 'Für mehr als {limit, number} brauchen Sie Pro',
  'parts.exported': 'Backup gespeichert',
  'parts.exportedHint': 'Bewahren Sie eine Kopie außerhalb dieses Geräts auf.',
  'parts.exportedWithout':
    '{count, plural, one {# Scan oder Datei wurde ausgelassen, da auf diesem Gerät nicht vorhanden oder beschädigt.} other {# Scans oder Dateien wurden ausgelassen, da sie auf diesem Gerät fehlen oder beschädigt sind.}}',
  'parts.exportFailedTitle': 'Das Backup wurde nicht gespeichert',
  'parts.exportFailed':
    'Die Datei ließ sich auf diesem Gerät nicht schreiben. Prüfen Sie, ob Speicher frei ist, und versuchen Sie es erneut.',
  'parts.yearStart': 'Steuerjahr beginnt am',

  'pay.monthlyWage': 'Monatsheuer',
  'pay.dayRate': 'Tagessatz',
  'pay.totalPay': 'Tatsächliche Summe',

  'payBasis.monthlyWage': 'Pro Monat',
  'payBasis.dayRate': 'Pro Tag',
  'payBasis.totalPay': 'Insgesamt',

  'person.fullName': 'Vollständiger Name',
  'person.fullNameHint': 'Wie in Ihrem Reisepass.',

  'privacy.nothingTitle': 'Wir erheben keine Daten',
  'privacy.nothing':
    'Dittybox hat kein Konto, keinen Server, keine Werbung und keine Nutzungsanalyse. Wir sehen weder Ihre Dokumente noch Ihre Seefahrtzeiten noch, wie Sie die App nutzen.',
  'privacy.deviceTitle': 'Ihre Daten bleiben bei Ihnen',
  'privacy.device':
    'Der Text Ihrer Scans und Dateien wird auf diesem Gerät gelesen. Dittybox sendet sie nirgendwohin, außer in Ihre eigene iCloud, wenn Sie auf einem iPhone oder iPad die Synchronisierung einschalten. Auch das Backup des iPhones und eine Übertragung von Telefon zu Telefon enthalten sie. Das Backup von Android enthält Ihre Einträge ohne Scans, und nur, wenn es Ende-zu-Ende-verschlüsselt ist.',
  'privacy.sharingTitle': 'Sie entscheiden, was Sie teilen',
  'privacy.sharing':
    'Ein Backup, ein PDF, eine Tabelle oder eine Seite geht nur dorthin, wohin Sie sie senden, und ist nicht verschlüsselt. Erinnerungen und Kalendertermine zeigen Bezeichnung und Ablaufdatum eines Dokuments, und Ihr Kalender kann seine Termine mit seinem eigenen Konto synchronisieren.',
  'privacy.othersTitle': 'Apple und Google',
  'privacy.others':
    'Unter iOS liest das System selbst den Text. Unter Android liest ihn Googles ML Kit innerhalb der App, die keine Berechtigung für das Internet hat. Käufe wickeln der App Store oder Google Play nach ihren eigenen Bedingungen ab.',
  'privacy.deletingTitle': 'Löschen',
  'privacy.deleting':
    'Die Scans und Dateien eines gelöschten Eintrags verschwinden sofort vom Gerät. Der Rest wird nach 30 Tagen gelöscht, bei der nächsten Synchronisierung jedes Geräts auch aus iCloud; es bleiben nur eine zufällige Kennung und der Zeitpunkt der Löschung. Müssen beschädigte Daten ersetzt werden, bleibt eine Kopie samt Scans 30 Tage auf dem Gerät. Wenn Sie die App entfernen, werden alle ihre Daten vom Gerät gelöscht. Die letzte Kopie eines Geräts, das nicht mehr synchronisiert, bleibt in Ihrer iCloud, bis Sie dort die Daten von Dittybox löschen.',

  'pro.title': 'Dittybox Pro',
  'pro.heading': 'Platz für die ganze Laufbahn',
  'pro.freeTier':
    'Die kostenlose Version fasst {documents} Dokumente und {contracts} Verträge.',
  'pro.unlimited': 'Beliebig viele Dokumente und Verträge',
  'pro.reminders': 'So viele Erinnerungen, wie Sie brauchen',
  'pro.share': 'Lebenslauf und alle Kopien auf einmal senden',
  'pro.trialEnds': 'Er endet am {date}.',
  'pro.sync': 'iPhone und iPad über Ihre iCloud synchronisieren',
  'pro.contacting': 'Store wird abgefragt…',
  'pro.perDay':
    '{count, plural, one {{price} pro Tag} other {{price} alle # Tage}}',
  'pro.perWeek':
    '{count, plural, one {{price} pro Woche} other {{price} alle # Wochen}}',
  'pro.perMonth':
    '{count, plural, one {{price} pro Monat} other {{price} alle # Monate}}',
  'pro.perYear':
    '{count, plural, one {{price} pro Jahr} other {{price} alle # Jahre}}',
  'pro.trialThen':
    '{days, plural, one {# Tag kostenlos} other {# Tage kostenlos}}, danach {price}',
  'pro.startTrial': 'Kostenlos testen',
  'pro.subscribe': 'Abonnieren',
  'pro.restore': 'Käufe wiederherstellen',
  'pro.manage': 'Abo verwalten',
  'pro.unreachableTitle': 'Der Store ist nicht erreichbar',
  'pro.unreachable':
    'Prüfen Sie Ihre Verbindung und Ihr Store-Konto und versuchen Sie es erneut.',
  'pro.pending':
    'Ihr Kauf steht noch aus. Pro beginnt, sobald der Store die Zahlung bestätigt.',
  'pro.nothingToRestore': 'Dieses Store-Konto hat kein laufendes Pro-Abo.',
  'pro.lapsed':
    'Pro ist abgelaufen. Sie können weiterhin alle Einträge lesen und bearbeiten und erhalten alle Erinnerungen.',
  'pro.renewal':
    'Die Zahlung wird Ihrem Store-Konto belastet, gegebenenfalls nach dem kostenlosen Testzeitraum. Das Abo verlängert sich automatisch zum angezeigten Preis, wenn Sie es nicht spätestens 24 Stunden vor Ende des Testzeitraums oder der Laufzeit in Ihrem Store-Konto kündigen.',
  'pro.privacyNote':
    'Der Store wickelt die Zahlung ab. Wir erhalten keine personenbezogenen Daten von Ihnen.',
  'pro.terms': 'Nutzungsbedingungen',

  'proReason.documents':
    'Die kostenlose Version fasst {documents} Dokumente. Mit Pro können Sie weitere anlegen.',
  'proReason.contracts':
    'Die kostenlose Version fasst {contracts} Verträge. Mit Pro können Sie weitere anlegen.',
  'proReason.rulesOfDocument':
    'In der kostenlosen Version können Sie eine Erinnerung nur hinzufügen, wenn das Dokument keine hat.',
  'proReason.defaultRules':
    'Die kostenlose Version hat bis zu {defaultRules} Standarderinnerungen.',
  'proReason.report':
    'Die kostenlose Version zeigt Ihren Lebenslauf als Vorschau. Mit Pro können Sie ihn teilen.',
  'proReason.send':
    'Die kostenlose Version teilt Dokumente einzeln. Mit Pro senden Sie mehrere auf einmal und den Lebenslauf.',
  'proReason.sync': 'Die Synchronisierung mit iCloud gehört zu Pro.',

  'proState.none': 'Kostenlose Version',
  'proState.trial': 'Ihr kostenloser Test läuft',
  'proState.active': 'Pro ist aktiv',
  'proState.expired': 'Pro ist abgelaufen',

  'profile.title': 'Profil',
  'profile.forAgencies': 'Für Crewing-Agenturen',
  'profile.forAgenciesNote':
    'Steht oben in Ihrem PDF-Lebenslauf und wird für nichts anderes verwendet.',
  'profile.badEmail':
    'Prüfen Sie die Adresse. Sie sollte wie name@example.com aussehen.',
  'profile.more': 'Foto und mehr für Bewerbungsbögen',
  'profile.photo': 'Foto',
  'profile.choosePhoto': 'Foto wählen',
  'profile.removePhoto': 'Foto entfernen',

  'recordKind.documents': 'Dokumente',
  'recordKind.reminderRules': 'Erinnerungen',
  'recordKind.contracts': 'Verträge',
  'recordKind.attachments': 'Scans und Dateien',
  'recordKind.profile': 'Profil und Einstellungen',

  'recovery.logbookTitle': 'Ihre Einträge ließen sich nicht öffnen',
  'recovery.deviceTitle':
    'Die Einstellungen für dieses Gerät ließen sich nicht öffnen',
  'recovery.unreadable':
    'Der Gerätespeicher hat nicht geantwortet. Es wurde nichts geändert. Versuchen Sie es erneut oder starten Sie das Gerät neu.',
  'recovery.corrupt':
    'Die gespeicherten Daten sind beschädigt. Es wurde nichts geändert.',
  'recovery.newerVersion':
    'Diese Daten stammen aus einer neueren Version von Dittybox. Es wurde nichts geändert. Aktualisieren Sie die App, um sie zu öffnen.',
  'recovery.reset': 'Einstellungen zurücksetzen',
  'recovery.resetNote':
    'Ihre Dokumente, Scans und Verträge bleiben unberührt. Das Zurücksetzen schaltet nur App-Sperre, Synchronisierung und Kalenderaktualisierung aus.',
  'recovery.retryFailed':
    'Das hat nicht geholfen. Die Daten lassen sich weiterhin nicht öffnen.',
  'recovery.restoreProTitle': 'Pro muss wiederhergestellt werden',
  'recovery.restorePro':
    'Falls Sie Pro haben, ging der Nachweis mit den Einstellungen verloren. Er kommt zurück, wenn Sie Dittybox mit Internetverbindung öffnen oder „Käufe wiederherstellen“ wählen.',
  'recovery.leftOut': 'Beschädigt und ausgelassen',
  'recovery.openReadable': 'Lesbare Daten öffnen',
  'recovery.afresh': 'Neu anfangen',
  'recovery.afreshTitle': 'Ohne Einträge neu anfangen?',
  'recovery.afreshMessage':
    'Ist die Synchronisierung an, kommen Ihre Einträge aus iCloud zurück. Andernfalls sind sie nicht mehr in der App.',
  'recovery.keptNote':
    'In jedem Fall bleibt eine Kopie der beschädigten Daten samt Scans {days} Tage auf diesem Gerät.',

  'refusedFile.notCopied':
    'Nicht abrufbar. Laden Sie die Datei erst auf dieses Gerät.',
  'refusedFile.notRead':
    'Ließ sich nicht lesen. Prüfen Sie, ob auf dem Gerät Speicher frei ist.',
  'refusedFile.otherType': 'Weder PDF noch Bild',
  'refusedFile.damaged': 'Beschädigt, lässt sich nicht öffnen',
  'refusedFile.password':
    'Verlangt ein Passwort. Speichern Sie eine Kopie ohne Passwort und fügen Sie diese hinzu.',
  'refusedFile.tooLarge': 'Größer als {megabytes}\u00a0MB',
  'refusedFile.tooManyPages': 'Länger als {pages} Seiten',

  'reminders.channel': 'Erinnerungen vor Ablauf',
  'reminders.expires':
    '{days, plural, =0 {Läuft heute ab, am {date}.} one {Läuft in # Tag ab, am {date}.} other {Läuft in # Tagen ab, am {date}.}}',
  'reminders.noticeTitle': 'Öffnen Sie Dittybox',
  'reminders.noticeBody':
    'Ein Dokument braucht Ihre Aufmerksamkeit. Öffnen Sie die App, um es zu sehen und weiter Erinnerungen zu erhalten.',

  'report.title': 'Seefahrt-Lebenslauf',
  'report.preview': 'Vorschau',
  'report.asOf': 'Status und Seefahrtzeit mit Stand vom {date}',
  'report.continued': '{title} (Fortsetzung)',
  'report.rankSought': 'Bewerbung als {rank}',
  'report.presentRank': 'Aktueller Dienstgrad',
  'report.availability': 'Verfügbarkeit',
  'report.availableNow': 'Ab sofort',
  'report.keyDocuments': 'Wichtigste Dokumente',
  'report.courses': 'STCW-Zeugnisse und Lehrgänge',
  'report.otherDocuments': 'Weitere Lehrgänge und Dokumente',
  'report.document': 'Dokument',
  'report.issuer': 'Aussteller',
  'report.number': 'Nummer',
  'report.issued': 'Ausgestellt',
  'report.expires': 'Gültig bis',
  'report.status': 'Status',
  'report.total': 'Seefahrtzeit gesamt: {duration}',
  'report.contractCount': '{count, plural, one {# Vertrag} other {# Verträge}}',
  'report.vesselCount': '{count, plural, one {# Schiff} other {# Schiffe}}',
  'report.vessel': 'Schiff',
  'report.formerly': 'ex {names}',
  'report.type': 'Schiffstyp',
  'report.flag': 'Flagge',
  'report.grossTonnage': 'BRZ',
  'report.deadweight': 'tdw',
  'report.engine': 'Hauptmaschine',
  'report.power': '{value} kW',
  'report.company': 'Reederei',
  'report.signOn': 'Anmusterung',
  'report.signOff': 'Abmusterung',
  'report.days': 'Tage',
  'report.monthsAndDays': '{months} M {days} T',
  'report.earlierRanks': 'Frühere Dienstgrade',
  'report.currency': 'Währung',
  'report.nothingYet':
    'Es sind noch keine Dokumente oder Seefahrtzeiten erfasst.',

  'reportPreview.title': 'Vorschau',
  'reportPreview.making': 'PDF wird erstellt…',
  'reportPreview.failedTitle': 'Das PDF ließ sich nicht erstellen',
  'reportPreview.failed':
    'Prüfen Sie, ob auf dem Gerät Speicher frei ist, und versuchen Sie es erneut.',
  'reportPreview.noSectionsTitle': 'Nichts zu drucken',
  'reportPreview.chooseSections': 'Abschnitte wählen',
  'reportPreview.notShown':
    'Das PDF wurde erstellt, lässt sich hier aber nicht anzeigen.',
  'reportPreview.summary':
    'PDF-Lebenslauf von {name} mit diesen Abschnitten: {sections}',
  'reportPreview.previewOnly':
    'Dies ist eine Vorschau. Mit Pro teilen Sie das PDF ohne Wasserzeichen.',

  'reportTab.title': 'Bericht',
  'reportTab.firstPage': 'Die erste Seite Ihres Lebenslaufs',
  'reportTab.notShown':
    'Die Seite ließ sich nicht anzeigen. Tippen Sie, um die Vorschau zu öffnen.',
  'reportTab.contact': 'Name und Kontaktdaten',
  'reportTab.contactMissing':
    'Ergänzen Sie E-Mail oder Telefonnummer, damit Agenturen Sie erreichen',
  'reportTab.language': 'Sprache des Berichts',
  'reportTab.sections': 'Abschnitte',
  'reportTab.sectionsNote':
    'Ihre Notizen und archivierte Dokumente erscheinen nie.',
  'reportTab.joinHitches': 'Einsätze zusammenfassen',
  'reportTab.joinHitchesDetail':
    'Aufeinanderfolgende Verträge im selben Dienstgrad auf demselben Schiff stehen in einer Zeile',
  'reportTab.send': 'Dokumente senden',
  'reportTab.preview': 'PDF-Vorschau',

  'restore.empty': 'Die Datei ist leer.',
  'restore.notUtf8':
    'Die Datei ist kein UTF-8-Text. Wählen Sie die .json-Datei so, wie Dittybox sie exportiert hat.',
  'restore.notJson':
    'Die Datei ist kein JSON. Wählen Sie die .json-Datei, die Dittybox exportiert hat.',
  'restore.cutOff':
    'Die Datei ist unvollständig oder beschädigt. Kopieren Sie sie erneut oder laden Sie sie noch einmal herunter.',
  'restore.otherFormat': 'Die Datei ist JSON, aber kein Dittybox-Backup.',
  'restore.newerVersion':
    'Dieses Backup stammt aus einer neueren Version von Dittybox. Aktualisieren Sie die App und versuchen Sie es erneut.',
  'restore.badValue': 'Ein Wert in der Datei fehlt oder ist falsch: {place}',
  'restore.tooMuchData':
    'Die Datei enthält weit mehr Einträge, als Dittybox fassen kann.',
  'restore.fileTooLarge':
    'Ein Scan in der Datei ist größer als {megabytes}\u00a0MB.',
  'restore.title': 'Backup-Import',
  'restore.introTitle': 'Backup-Datei wählen',
  'restore.intro':
    'Dittybox prüft die ganze Datei und zeigt, was sie enthält. Nichts ändert sich, bevor Sie bestätigen.',
  'restore.chooseFile': 'Datei wählen',
  'restore.checking': 'Datei wird geprüft…',
  'restore.restoring': 'Wird wiederhergestellt…',
  'restore.invalid': 'Kein gültiges Backup',
  'restore.updateTitle': 'Aktualisieren Sie zuerst Dittybox',
  'restore.failed': 'Das Backup wurde nicht wiederhergestellt',
  'restore.madeOn': 'Backup vom {date}',
  'restore.owner': 'Name',
  'restore.deletedHere': 'Seit diesem Backup gelöscht',
  'restore.deletedHereNote':
    'Haken Sie an, was „Zusammenführen“ zurückholen soll.',
  'restore.profileWillChange':
    '„Zusammenführen“ übernimmt auch {count, plural, one {# neuere Angabe oder Einstellung} other {# neuere Angaben oder Einstellungen}} aus dem Profil des Backups.',
  'restore.merge': 'Zusammenführen',
  'restore.mergeNote':
    'Ergänzt, was hier fehlt. Gibt es einen Eintrag in beiden, bleibt der neuere.',
  'restore.mergeTitle': 'Zusammenführen und löschen?',
  'restore.mergeMessage':
    'Laut diesem Backup wurden einige Ihrer Einträge später gelöscht. Beim Zusammenführen werden sie auch hier gelöscht.\n\n{removed}',
  'restore.replace': 'Alles ersetzen',
  'restore.replaceNote':
    'Danach enthält dieses Gerät genau das, was im Backup ist.',
  'restore.replaceTitle': 'Alles ersetzen?',
  'restore.replaceMessage':
    'Einträge, die auf diesem Gerät, aber nicht im Backup sind, gehen verloren.',
  'restore.replaceSyncedMessage':
    'Die Synchronisierung ist an, daher werden auch die Einträge auf Ihren anderen Geräten ersetzt. Was nicht im Backup ist, geht auf allen verloren.',
  'restore.replacePausedMessage':
    'Was nicht im Backup ist, geht verloren. Die Synchronisierung pausiert. Sobald sie weiterläuft, werden auch die Einträge auf Ihren anderen Geräten ersetzt.',

  'restoreResult.title': 'Backup-Import',
  'restoreResult.restored': 'Backup wiederhergestellt',
  'restoreResult.added': 'Hinzugefügt',
  'restoreResult.updated': 'Aktualisiert',
  'restoreResult.skipped': 'Übersprungen',
  'restoreResult.removed': 'Entfernt',
  'restoreResult.skippedNote':
    'Ein Eintrag wird übersprungen, wenn dieses Gerät dieselbe oder eine neuere Fassung hat oder er hier später gelöscht wurde.',
  'restoreResult.calendar':
    'Sie hatten Ablaufdaten in Ihrem Kalender. Dittybox braucht erneut Zugriff, um sie aktuell zu halten.',
  'restoreResult.done': 'Fertig',

  'rules.daysBefore':
    '{days, plural, =0 {Am Ablauftag} one {# Tag vorher} other {# Tage vorher}}',
  'rules.remove': 'Erinnerung entfernen: {rule}',
  'rules.change': 'Erinnerung ändern: {rule}',
  'rules.passed':
    '{count, plural, one {# Erinnerung ist vorbei} other {# Erinnerungen sind vorbei}}',
  'rules.removeTitle': 'Diese Erinnerung entfernen?',
  'rules.removeMessage':
    'Um sie wieder hinzuzufügen, bräuchten Sie Pro. Sie können stattdessen die Tage ändern.',
  'rules.removeConfirm': 'Entfernen',
  'rules.notificationsOff':
    'Mitteilungen sind aus, daher erreicht Sie keine Erinnerung.',
  'rules.turnOn': 'Einschalten',
  'rules.failed':
    'Einige Erinnerungen ließen sich nicht einrichten. Dittybox versucht es bei jedem Öffnen erneut.',
  'rules.addReminder': 'Erinnerung hinzufügen',
  'rules.add': 'Hinzufügen',
  'rules.days': 'Tage vor Ablauf',
  'rules.outOfRange': 'Geben Sie eine ganze Zahl von 0 bis {max} ein.',
  'rules.duplicate': 'Für diesen Tag gibt es schon eine Erinnerung.',

  'scan.title': 'Scannen',
  'scan.help':
    'Legen Sie die Seite bei gutem Licht flach hin, sodass sie das Bild ausfüllt.',
  'scan.latinOnly': 'Erkannt wird nur lateinische Schrift.',
  'scan.takePhoto': 'Foto aufnehmen',
  'scan.fromLibrary': 'Foto wählen',
  'scan.enterByHand': 'Selbst eingeben',
  'scan.starting': 'Kamera startet…',
  'scan.reading': 'Seite wird gelesen…',
  'scan.deniedTitle': 'Kamerazugriff ist aus',
  'scan.denied':
    'Erlauben Sie Dittybox in den Systemeinstellungen den Zugriff auf die Kamera oder fahren Sie ohne sie fort.',
  'scan.absentTitle': 'Keine Kamera verfügbar',
  'scan.absent':
    'Wählen Sie ein vorhandenes Foto oder fahren Sie ohne Foto fort.',
  'scan.libraryDenied': 'Dittybox hat keinen Zugriff auf Ihre Fotos.',
  'scan.reviewTitle': 'Angaben prüfen',
  'scan.use': 'Weiter',
  'scan.review':
    'Die markierten Angaben wurden von der Seite gelesen. Vergleichen Sie sie mit dem Original, vor allem das Ablaufdatum.',
  'scan.addPage': 'Seite hinzufügen',
  'scan.retake': 'Neu scannen',

  'seaTime.title': 'Seefahrtzeit',
  'seaTime.emptyTitle': 'Noch keine Seefahrtzeit',
  'seaTime.empty':
    'Erfassen Sie jeden Vertrag, und Dittybox summiert Ihre Seetage und Ihre Heuer.',
  'seaTime.logFirst': 'Ersten Vertrag erfassen',
  'seaTime.add': 'Vertrag hinzufügen',
  'seaTime.year': 'Jahr',
  'seaTime.allYears': 'Alle Jahre',
  'seaTime.totalDays': 'Seetage gesamt',
  'seaTime.daysThisYear': 'Tage dieses Jahr',
  'seaTime.daysInYear': 'Seetage {year}',
  'seaTime.breakdown': 'Auswertung und Verlängerung',
  'seaTime.earningsForTax': 'Heuer für die Steuer',
  'seaTime.percent': '{percent, number}\u00a0%',
  'seaTime.progress': 'Fortschritt',
  'seaTime.daysLeft':
    '{days, plural, =0 {Letzter Tag an Bord} one {Noch # Tag} other {Noch # Tage}}',
  'seaTime.dayOnBoard': 'Tag {day, number} an Bord',
  'seaTime.joiningIn':
    'Anmusterung in {days, plural, one {# Tag} other {# Tagen}}',
  'seaTime.estimated': 'Die Heuer ist anhand Ihrer Seetage geschätzt.',
  'seaTime.chooseGoal': 'Ein Patent als Ziel wählen',
  'seaTime.importSheet': 'Tabelle importieren',
  'seaTime.shareSheet': 'Als Tabelle teilen',
  'seaTime.wagesTitle': 'Heuer mit aufnehmen?',
  'seaTime.wagesMessage':
    'Die Tabelle enthält jeden Vertrag mit allen Angaben und Ihren Notizen.',
  'seaTime.withWages': 'Mit Heuer',
  'seaTime.withoutWages': 'Ohne Heuer',

  'section.summary': 'Erfahrung',
  'section.documents': 'Zeugnisse und Dokumente',
  'section.timeline': 'Zeitleiste der Schiffe',
  'section.seaService': 'Seefahrtzeiten',
  'section.earnings': 'Heuer',
  'section.personal': 'Persönliche Angaben',

  'send.title': 'Dokumente senden',
  'send.withCv': 'Lebenslauf beifügen',
  'send.combined': 'Alles in einem PDF',
  'send.combinedDetail': 'Statt eines PDFs je Dokument',
  'send.slowLink': 'Kleiner, für langsames Netz',
  'send.slowLinkDetail':
    'Ziel sind {slowLink}\u00a0MB statt der {email}\u00a0MB einer E-Mail',
  'send.evidence': 'Nachweise zu Verträgen',
  'send.archived': 'Archiviert',
  'send.tickAll': 'Alle: {group}',
  'send.withoutFiles':
    '{count, plural, one {# Dokument hat weder Scan noch Datei und fehlt daher in der Liste.} other {# Dokumente haben weder Scan noch Datei und fehlen daher in der Liste.}}',
  'send.prepare': 'Vorbereiten ({count, number})',
  'send.nothingTicked':
    'Haken Sie mindestens ein Dokument an oder fügen Sie den Lebenslauf bei.',
  'send.preparing': 'PDFs werden erstellt…',
  'send.back': 'Auswahl ändern',
  'send.files': 'Dateien ({count, number})',
  'send.total': 'Gesamtgröße',
  'send.megabytes': '{size}\u00a0MB',
  'send.tooLarge': 'Das passt nicht in {megabytes}\u00a0MB. Am größten sind:',
  'send.incomplete':
    'Dateien, die auf diesem Gerät fehlen oder beschädigt sind, wurden ausgelassen bei:',

  'settings.title': 'Einstellungen',
  'settings.profile': 'Profil',
  'settings.pro': 'Dittybox Pro',
  'settings.preferences': 'Allgemein',
  'settings.defaultReminders': 'Standarderinnerungen',
  'settings.reminderDays': 'Tage vor Ablauf: {days}',
  'settings.noReminders': 'Keine',
  'settings.thisDevice': 'Dieses Gerät',
  'settings.lock': 'App-Sperre',
  'settings.lockDetail':
    'Gesicht, Fingerabdruck oder Code beim Start und nach einer Minute Abwesenheit',
  'settings.lockFailed': 'Nicht erkannt. Die Sperre bleibt daher unverändert.',
  'settings.calendar': 'Kalender',
  'settings.calendarUnset': 'Kalender für Ablaufdaten wählen',
  'settings.sync': 'Mit iCloud synchronisieren',
  'settings.syncOff': 'Hält iPhone und iPad auf demselben Stand',
  'settings.syncNeedsPro': 'Erfordert Pro',
  'settings.syncedAt': 'Zuletzt synchronisiert am {date} um {time}',
  'settings.signedOut':
    'Melden Sie sich in den Systemeinstellungen bei iCloud an und aktivieren Sie iCloud Drive.',
  'settings.full': 'Ihr iCloud-Speicher ist voll.',
  'settings.unreachable':
    'Warten auf iCloud. Ihre Änderungen sind auf diesem Gerät gespeichert.',
  'settings.damaged':
    'Die Einträge eines anderen Geräts in iCloud sind beschädigt. Öffnen Sie Dittybox auf jenem Gerät, um sie zu reparieren.',
  'settings.unexpected':
    'Bei der Synchronisierung trat in Dittybox ein Fehler auf. Ihre Änderungen sind auf diesem Gerät gespeichert, und die App versucht es erneut.',
  'settings.deviceFull':
    'Auf diesem Gerät ist kein Platz für die Änderungen aus iCloud.',
  'settings.backup': 'Backup',
  'settings.backupNote':
    'Eine Datei mit allen Ihren Einträgen, samt Scans. Bewahren Sie eine Kopie außerhalb dieses Geräts auf.',
  'settings.export': 'Backup exportieren',
  'settings.lastBackup': 'Letztes Backup: {date}',
  'settings.noBackup': 'Noch kein Backup',
  'settings.import': 'Backup importieren',
  'settings.version': 'Version {version}',

  'sheetError.tooLarge':
    'Die Datei ist größer als {megabytes}\u00a0MB. Kopieren Sie die Seefahrtzeiten in eine eigene Datei.',
  'sheetError.tooManyRows':
    'Die Tabelle hat mehr als {rows, number} Zeilen. Kopieren Sie die Seefahrtzeiten in eine eigene Datei.',
  'sheetError.oldCodePage':
    'Die Datei hat eine alte Kodierung, daher sind ihre Buchstaben nicht eindeutig. Öffnen Sie sie in Ihrem Tabellenprogramm und speichern Sie sie als „CSV UTF-8“ oder .xlsx.',
  'sheetError.password':
    'Die Datei verlangt ein Passwort. Speichern Sie eine Kopie ohne Passwort und wählen Sie diese.',
  'sheetError.unreadable':
    'Die Datei ist beschädigt oder keine Tabelle. Wählen Sie eine Datei im Format .xlsx, .xls, .ods, .csv oder .txt.',
  'sheetError.empty': 'Die Tabelle enthält keine Zeilen.',

  'sheetProblem.missing': 'Der Wert fehlt.',
  'sheetProblem.notADate': 'Das ist kein vollständiges Datum.',
  'sheetProblem.impossibleYear': 'Das Jahr kann nicht stimmen.',
  'sheetProblem.beforeSignOn': 'Das Datum liegt vor der Anmusterung.',
  'sheetProblem.notANumber': 'Das ist keine Zahl.',
  'sheetProblem.ambiguous': 'Der Wert ist mehrdeutig.',
  'sheetProblem.notRecognised': 'Der Wert wurde nicht erkannt.',
  'sheetProblem.secondPay':
    'Die Heuer dieses Vertrags steht in einer anderen Spalte.',

  'statement.fileName': 'Heuer {year}',
  'statement.vessel': 'Schiff',
  'statement.imo': 'IMO',
  'statement.flag': 'Flagge',
  'statement.from': 'Von',
  'statement.to': 'Bis',
  'statement.days': 'Tage',
  'statement.basis': 'Grundlage',
  'statement.estimate': 'Schätzung',
  'statement.actual': 'Tatsächlich',
  'statement.sharedDays': 'Gemeinsame Tage zweier Verträge',
  'statement.totalDays': 'Seetage gesamt',
  'statement.total': 'Summe',
  'statement.currency': 'Währung',

  'status.expired': 'Abgelaufen',
  'status.expiring': 'Läuft bald ab',
  'status.valid': 'Gültig',
  'status.noExpiry': 'Unbefristet',

  'terms.days': '{days, plural, one {# Tag} other {# Tage}}',
  'terms.months': '{months, plural, one {# Monat} other {# Monate}}',
  'terms.nationality': 'Staatsangehörigkeit',
  'terms.rank': 'Dienstgrad',
  'terms.dateOfBirth': 'Geburtsdatum',
  'terms.email': 'E-Mail',
  'terms.phone': 'Telefon',
  'terms.nearestAirport': 'Nächster Flughafen',
  'terms.availableFrom': 'Verfügbar ab',
  'terms.rankSought': 'Bewerbung als',
  'terms.placeOfBirth': 'Geburtsort',
  'terms.address': 'Anschrift',
  'terms.nextOfKin': 'Nächste Angehörige',
  'terms.education': 'Ausbildung',
  'terms.spokenLanguages': 'Sprachen',
  'terms.height': 'Körpergröße',
  'terms.weight': 'Gewicht',
  'terms.coverallSize': 'Overallgröße',
  'terms.shoeSize': 'Schuhgröße',
  'terms.years': '{years} Jahre',
  'terms.withCompany': 'Bei der Reederei',
  'terms.inRank': 'Im Dienstgrad',
  'terms.onType': 'Auf diesem Schiffstyp',
  'terms.onTankers': 'Auf allen Tankern',
  'terms.totalSeaTime': 'Seefahrtzeit gesamt',
  'terms.noSections':
    'Alle Abschnitte des Lebenslaufs sind aus. Schalten Sie im Tab „Bericht“ mindestens einen ein.',
  'terms.byRank': 'Nach Dienstgrad',
  'terms.byVesselType': 'Nach Schiffstyp',
  'terms.notStated': 'Keine Angabe',
  'terms.onBoard': 'An Bord',
  'terms.planned': 'Geplant',
  'terms.earned': 'Verdient',
  'terms.paid': 'Gezahlt',
  'terms.unpaid': 'Offen',
  'terms.earningsFormula':
    'Eine Schätzung: Monatsheuer × Seetage ÷ 30 oder Tagessatz × Seetage. Eine tatsächliche Summe wird auf die Tage ihres Vertrags verteilt. Währungen werden nie umgerechnet.',

  'title.medical': 'Seediensttauglichkeitszeugnis I/9',
  'title.vaccination': 'Internationale Impfbescheinigung',
  'title.drugTest': 'Drogen- und Alkoholtest',
  'title.passport': 'Reisepass',
  'title.identityCard': 'Personalausweis',
  'title.residencePermit': 'Aufenthaltstitel',
  'title.visa': 'Visum',
  'title.crewVisa': 'US-Visum C1/D',
  'title.schengenVisa': 'Schengen-Visum',
  'title.australianVisa': 'Australisches Seeleutevisum (MCV)',
  'title.visitorVisa': 'US-Visum B1/B2',
  'title.seamansBook': 'Seefahrtbuch',
  'title.identity': 'Seeleute-Ausweis',
  'title.cook': 'Schiffskochzeugnis',
  'title.agreement': 'Heuervertrag',

  'wrapper.saveFailedTitle': 'Ihre letzte Änderung ist nicht gespeichert',
  'wrapper.saveFailed':
    'Lassen Sie Dittybox geöffnet, geben Sie Speicher auf diesem Gerät frei und versuchen Sie es erneut.',
  'wrapper.locked': 'Dittybox ist gesperrt',
  'wrapper.lockedHint':
    'Entsperren Sie die App mit Gesicht, Fingerabdruck oder Gerätecode.',
  'wrapper.unlock': 'Entsperren',
  'wrapper.unlockFailed': 'Nicht erkannt.',
  'wrapper.crashTitle': 'Diese Ansicht ließ sich nicht anzeigen',
  'wrapper.crash':
    'Ihre Einträge sind sicher. Versuchen Sie es erneut oder gehen Sie zurück.',
  'wrapper.goBack': 'Zurück',
};
